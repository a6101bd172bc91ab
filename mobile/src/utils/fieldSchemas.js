import { z } from 'zod';

import { getLatestAllowedDate, parseDate } from './dates';
import { parseInteger, parseMoney } from './numbers';

// Zod schemas that turn typed text into API values. Each error message is a translation key.

const MAX_KM = 999_999;
const MAX_MONEY = 9_999_999.99;
const EARLIEST_DATE = '1950-01-01';

export const requiredText = z.string().trim().min(1, 'validation.required');

/** Parses required text with `parse`, which returns null for invalid text. */
export function createParsedField(parse, errorKey) {
  return requiredText.transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: errorKey });
    return z.NEVER;
  });
}

export function createIntegerField(minimum, maximum, errorKey) {
  return createParsedField(parseInteger, errorKey).refine(
    (value) => value >= minimum && value <= maximum,
    errorKey,
  );
}

/** Makes blank text valid, with the value null. */
export function allowBlank(schema) {
  return z.preprocess((text) => text.trim() || null, schema.nullable());
}

/** A field whose value is an object chosen in a picker, or null before the choice. */
export const requiredChoice = z.any().refine(Boolean, 'validation.choiceRequired');

export const emailField = requiredText.pipe(z.email('validation.email'));

export const kmField = createParsedField(parseInteger, 'validation.km').refine(
  (km) => km <= MAX_KM,
  'validation.kmRange',
);

export const moneyField = createParsedField(parseMoney, 'validation.money').refine(
  (amount) => Number(amount) <= MAX_MONEY,
  'validation.moneyRange',
);

export const dateField = createParsedField(parseDate, 'validation.date').refine(
  (date) => date >= EARLIEST_DATE,
  'validation.dateTooOld',
);

export const pastDateField = dateField.refine(
  (date) => date <= getLatestAllowedDate(),
  'validation.futureDate',
);
