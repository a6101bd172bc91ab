import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';

import { createParsedField } from './fieldSchemas';

const NATIONAL_DIGIT_COUNT = 11;

/** 55 is also an area code, so it is a country code only after "+" or before 11 more digits. */
function getNationalDigits(text) {
  return text
    .replace(/^\s*\+55/, '')
    .replace(/\D/g, '')
    .replace(/^0+|^55(?=\d{11}$)/, '')
    .slice(0, NATIONAL_DIGIT_COUNT);
}

/** Formats a stored, pasted or partly typed number as "(11) 98765-4321". */
export function formatMobileNumber(text) {
  return formatPhone(getNationalDigits(text), { mask: 'nanp' });
}

/** Returns the E.164 form of text, or null. */
function parseMobileNumber(text) {
  const digits = getNationalDigits(text);
  return isValidMobilePhone(digits) ? `+55${digits}` : null;
}

export const mobileNumberField = createParsedField(parseMobileNumber, 'validation.mobileNumber');
