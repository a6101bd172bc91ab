import { isValidLicensePlate } from '@brazilian-utils/brazilian-utils/is-valid-license-plate';
import { z } from 'zod';

import { formatPlate, ZERO_KM_YEAR } from '../../utils/bikes';
import { formatDate, getToday } from '../../utils/dates';
import {
  allowBlank,
  createParsedField,
  kmField,
  moneyField,
  pastDateField,
  requiredChoice,
  requiredText,
} from '../../utils/fieldSchemas';
import { formatNumber, parseInteger } from '../../utils/numbers';

const EARLIEST_MODEL_YEAR = 1900;

function parsePlate(text) {
  const plate = text.replace(/[\s.-]/g, '').toUpperCase();
  return /^\w{7}$/.test(plate) && isValidLicensePlate(plate) ? plate : null;
}

function parseModelYear(text) {
  const year = parseInteger(text);
  const latestYear = Number(getToday().slice(0, 4)) + 1;
  return year >= EARLIEST_MODEL_YEAR && year <= latestYear ? year : null;
}

const sharedFields = {
  bodyStyle: z.string(),
  colour: z.string().nullable(),
  plate: allowBlank(createParsedField(parsePlate, 'validation.plate')),
  currentKm: kmField,
  purchasePrice: allowBlank(moneyField),
  purchaseDate: allowBlank(pastDateField),
  photos: z.array(z.any()),
};

/** The output is the fields of BikeCreate, with `photos` in place of `photoIds`. */
export const bikeSchema = z
  .discriminatedUnion('source', [
    z.object({ ...sharedFields, source: z.literal('fipe'), vehicle: requiredChoice }),
    z.object({
      ...sharedFields,
      source: z.literal('manual'),
      brand: requiredText,
      model: requiredText,
      year: createParsedField(parseModelYear, 'validation.year'),
    }),
  ])
  .transform(({ source, vehicle, ...fields }) => {
    if (source === 'manual') return { ...fields, fipeCode: null };
    const { brand, model, year, fipeCode } = vehicle;
    return { ...fields, brand, model, year, fipeCode };
  });

/** Returns the form values of `bike`, or of a new bike when it is undefined. */
export function buildBikeValues(bike) {
  return {
    source: bike && !bike.fipeCode ? 'manual' : 'fipe',
    vehicle: bike?.fipeCode
      ? {
          brand: bike.brand,
          model: bike.model,
          year: bike.year,
          fipeCode: bike.fipeCode,
          quote: bike.fipeQuote,
        }
      : null,
    brand: bike?.brand ?? '',
    model: bike?.model ?? '',
    year: bike && bike.year !== ZERO_KM_YEAR ? String(bike.year) : '',
    bodyStyle: bike?.bodyStyle ?? 'street',
    colour: bike?.colour ?? null,
    plate: bike?.plate ? formatPlate(bike.plate) : '',
    currentKm: bike ? formatNumber(bike.currentKm) : '',
    purchasePrice: bike?.purchasePrice ? formatNumber(bike.purchasePrice, 2) : '',
    purchaseDate: bike?.purchaseDate ? formatDate(bike.purchaseDate) : '',
    photos: bike?.photos ?? [],
  };
}
