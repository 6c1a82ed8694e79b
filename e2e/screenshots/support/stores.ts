import { randomUUID } from 'node:crypto';

import type { Language } from '@/lang';

import { type Account, createClerk, createOwner, loadAccount } from '../../support/accounts';

/** The names by which scenes find a store's records. */
export interface RecordNames {
  product: string;
  weighedProduct: string;
  category: string;
  /** Has a discount card, a coupon and a balance. */
  member: string;
  /** Has a visit card that expires. */
  cardHolder: string;
  debtor: string;
  /** Has a balance below ¥999. */
  lowBalanceMember: string;
  clerk: string;
  plan: string;
  coupon: string;
  campaign: string;
}

export interface SceneStore {
  owner: Account;
  clerk: Account;
  names: RecordNames;
}

const MAX_CENTS = 99_999_999;
const NAME_LENGTH = 40;
const NAME_FILLERS = {
  'zh-CN': '新疆阿克苏冰糖心特级精选礼盒装'.repeat(3),
  en: ' Premium Mountain Orchard Selection Deluxe',
};

export async function loadDemoStore(apiUrl: string): Promise<SceneStore> {
  return {
    owner: await loadAccount(apiUrl, '13800138000'),
    clerk: await loadAccount(apiUrl, '13800138001'),
    names: {
      product: '丹东草莓',
      weighedProduct: '巨峰葡萄',
      category: '时令',
      member: '王芳',
      cardHolder: '陈思雨',
      debtor: '李建国',
      lowBalanceMember: '王芳',
      clerk: '小林',
      plan: '银卡',
      coupon: '满50减10',
      campaign: '充值加赠',
    },
  };
}

/** Creates a store whose names have 40 characters and whose amounts reach ¥999,999.99. */
export async function createExtremeStore(apiUrl: string, language: Language): Promise<SceneStore> {
  const padName = (prefix: string) => (prefix + NAME_FILLERS[language]).slice(0, NAME_LENGTH).trim();
  const names: RecordNames = {
    product: padName('Box'),
    weighedProduct: padName('Grape'),
    category: padName('Fresh'),
    member: padName('Wang'),
    cardHolder: padName('Wang'),
    debtor: padName('Li'),
    lowBalanceMember: padName('Li'),
    clerk: padName('Lin'),
    plan: padName('Silver'),
    coupon: padName('Spring'),
    campaign: padName('Festival'),
  };
  const owner = await createOwner(apiUrl, { name: padName('Sunrise') });
  const { api } = owner;
  const post = (path: string, body: object) => api.post(path, { clientRef: randomUUID(), ...body });
  const sell = (fields: object, amountCents: number, method = 'cash') =>
    post('/orders', { ...fields, payments: [{ method, amountCents }] });

  await api.patch('/stores/current', { externalPaymentsEnabled: true });
  const { id: categoryId } = await api.post('/categories', { name: names.category });
  const stocked = { categoryId, stock: '99999', costCents: 100 };
  const product = await post('/products', { ...stocked, name: names.product, priceCents: 89_999_999 });
  await post('/products', { ...stocked, name: names.weighedProduct, priceCents: 9_999_999, weighed: true });
  const service = await post('/products', { name: padName('Juice'), priceCents: MAX_CENTS, isService: true });

  const member = await api.post('/members', { name: names.member, phone: '13800136621' });
  const debtor = await api.post('/members', { name: names.debtor, phone: '13900130472' });
  await post(`/members/${member.id}/openings`, { balanceCents: MAX_CENTS, bonusCents: 9_999_999, points: 999_999 });
  for (const pointsDelta of [-3, -2, -1, 6]) {
    await post(`/members/${member.id}/points-adjustments`, { pointsDelta, reason: padName('Gift') });
  }
  await post(`/members/${debtor.id}/openings`, { balanceCents: 3000 });
  await sell({ memberId: debtor.id, lines: [{ productId: service.id, qty: '1' }] }, MAX_CENTS, 'on_account');
  await sell({ lines: [{ productId: product.id, qty: '1' }] }, 89_999_999);

  await api.post('/card-plans', {
    type: 'stored_value',
    name: padName('Gold'),
    priceCents: MAX_CENTS,
    bonusCents: 9_999_999,
  });
  for (const terms of [
    { type: 'discount', name: names.plan, discountPct: 5 },
    { type: 'visit', name: padName('Visits'), visits: 9999, serviceProductIds: [service.id], validDays: 365 },
  ]) {
    const plan = await api.post('/card-plans', { ...terms, priceCents: MAX_CENTS });
    await sell({ kind: 'card', memberId: member.id, planId: plan.id }, MAX_CENTS);
  }

  const coupon = await api.post('/coupons', {
    name: names.coupon,
    kind: 'amount_off',
    value: 9_999_999,
    minSpendCents: 79_999_999,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    totalQty: 1_000_000,
    pointsCost: 999_999,
  });
  await post(`/coupons/${coupon.id}/issues`, { memberIds: [member.id] });
  await api.post('/campaigns', {
    name: names.campaign,
    kind: 'topup_bonus',
    params: { minTopupCents: MAX_CENTS, bonusCents: 9_999_999 },
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2099-12-31T00:00:00Z',
  });
  return { owner, clerk: await createClerk(owner, [], names.clerk), names };
}
