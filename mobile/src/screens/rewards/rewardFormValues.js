import { z } from 'zod';

import { createIntegerField, requiredText } from '../../utils/fieldSchemas';
import { formatNumber } from '../../utils/numbers';

const MAX_AMOUNT = 100_000;

export const rewardSchema = z.object({
  title: requiredText,
  description: z.string().trim(),
  category: z.string(),
  cost: createIntegerField(1, MAX_AMOUNT, 'rewards.admin.costRange'),
  stock: createIntegerField(0, MAX_AMOUNT, 'rewards.admin.stockRange'),
  minimumLevel: z.number(),
  partner: z.any(),
});

export function buildFormValues(reward) {
  return {
    title: reward?.title ?? '',
    description: reward?.description ?? '',
    category: reward?.category ?? 'gift',
    cost: reward ? formatNumber(reward.cost) : '',
    stock: reward ? formatNumber(reward.stock) : '',
    minimumLevel: reward?.minimumLevel ?? 1,
    partner: reward?.partner ?? null,
  };
}

export function buildRewardBody({ partner, ...fields }) {
  return { ...fields, partnerId: partner?.id ?? null };
}

/** Returns only the changed fields, so that an edit does not undo a redemption's stock change. */
export function buildRewardChanges(reward, values) {
  const previous = buildRewardBody(reward);
  const entries = Object.entries(buildRewardBody(values));
  return Object.fromEntries(entries.filter(([name, value]) => value !== previous[name]));
}
