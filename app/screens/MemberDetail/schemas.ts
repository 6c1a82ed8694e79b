import { z } from 'zod';

import type { CardPlanOutput } from '@/api';
import { MAX_POINTS, visitCountSchema } from '@/screens/Marketing/schemas';
import { allowBlank, amountSchema, buildIntegerSchema, reasonSchema } from '@/utils/formSchemas';

export const pointsAdjustmentSchema = z.object({
  sign: z.number(),
  points: buildIntegerSchema(1, MAX_POINTS, 'members.points.invalid'),
  reason: reasonSchema,
});

export function buildOpeningSchema(plans: readonly CardPlanOutput[]) {
  return z
    .object({
      balance: allowBlank(amountSchema),
      bonus: allowBlank(amountSchema),
      points: allowBlank(buildIntegerSchema(0, MAX_POINTS, 'members.points.invalid')),
      planId: z.string(),
      remainingVisits: z.string(),
      expiresAt: z.string(),
    })
    .transform(({ balance, bonus, points, planId, expiresAt, ...values }, context) => {
      const addIssue = (field: string, message: string) => context.addIssue({ code: 'custom', path: [field], message });
      const plan = plans.find(({ id }) => id === planId);
      const remainingVisits = visitCountSchema.safeParse(values.remainingVisits).data ?? 0;
      if (plan && (remainingVisits === 0 || remainingVisits > (plan.visits ?? 0))) {
        addIssue('remainingVisits', 'members.opening.invalidVisits');
      }
      if ((bonus ?? 0) > (balance ?? 0)) {
        addIssue('bonus', 'members.opening.bonusExceedsBalance');
      }
      if (!balance && !points && !plan) {
        addIssue('balance', 'members.opening.nothingEntered');
      }
      return {
        balanceCents: balance ?? 0,
        bonusCents: bonus ?? 0,
        points: points ?? 0,
        card: plan && { planId, remainingVisits, expiresAt: expiresAt || null },
      };
    });
}
