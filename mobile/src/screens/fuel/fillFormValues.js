import { z } from 'zod';

import { formatDate, getToday } from '../../utils/dates';
import { createParsedField, kmField, moneyField, pastDateField } from '../../utils/fieldSchemas';
import { formatLitreAmount, parseLitres } from '../../utils/fuel';
import { formatNumber } from '../../utils/numbers';

const MAX_LITRES = 100;

/** The output is the fields of FuelFillCreate. */
export const fillSchema = z.object({
  km: kmField,
  date: pastDateField,
  litres: createParsedField(parseLitres, 'fuel.litresFormat').refine(
    (litres) => Number(litres) > 0 && Number(litres) <= MAX_LITRES,
    'fuel.litresRange',
  ),
  totalBRL: moneyField,
  fuelType: z.string(),
  isFullTank: z.boolean(),
  followsMissedFill: z.boolean(),
});

export function buildNewFillValues(fuelType = 'gasoline') {
  return {
    km: '',
    date: formatDate(getToday()),
    litres: '',
    totalBRL: '',
    fuelType,
    isFullTank: true,
    followsMissedFill: false,
  };
}

export function buildFillValues(fill) {
  return {
    km: formatNumber(fill.km),
    date: formatDate(fill.date),
    litres: formatLitreAmount(fill.litres),
    totalBRL: formatNumber(fill.totalBRL, 2),
    fuelType: fill.fuelType,
    isFullTank: fill.isFullTank,
    followsMissedFill: fill.followsMissedFill,
  };
}
