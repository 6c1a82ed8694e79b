import { buildOpeningSchema } from './schemas';
import { buildCardPlan } from '../../../dev/testing/marketing';

const schema = buildOpeningSchema([buildCardPlan({ type: 'visit', visits: 10 })]);
const BLANK = { balance: '', bonus: '', points: '', planId: '', remainingVisits: '', expiresAt: '' };

it('converts an opening with only visits', () => {
  expect(schema.parse({ ...BLANK, planId: 'plan-1', remainingVisits: '4' })).toEqual({
    balanceCents: 0,
    bonusCents: 0,
    points: 0,
    card: { planId: 'plan-1', remainingVisits: 4, expiresAt: null },
  });
});

it.each([
  [{}, 'balance'],
  [{ balance: '10', bonus: '10.01' }, 'bonus'],
  [{ planId: 'plan-1' }, 'remainingVisits'],
  [{ planId: 'plan-1', remainingVisits: '11' }, 'remainingVisits'],
])('refuses the opening %p at the field %s', (values, field) => {
  expect(schema.safeParse({ ...BLANK, ...values }).error?.issues).toMatchObject([{ path: [field] }]);
});
