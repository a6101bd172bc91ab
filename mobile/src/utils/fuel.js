import { formatNumber, parseDigits } from './numbers';

const MAX_FRACTION_DIGITS = 3;

/** Returns a decimal string, or null. Pumps show three decimals, so "7.125" is not thousands. */
export function parseLitres(text) {
  const digits = parseDigits(text.replace('.', ',').replace(/l$/i, ''));
  if (!digits || digits.fraction.length > MAX_FRACTION_DIGITS) return null;
  return `${digits.integer}.${digits.fraction.padEnd(MAX_FRACTION_DIGITS, '0')}`;
}

/** Formats "7.500" as "7,5". */
export function formatLitreAmount(litres) {
  return formatNumber(litres, MAX_FRACTION_DIGITS).replace(/,?0+$/, '');
}

export function formatLitres(litres) {
  return `${formatLitreAmount(litres)}\u00A0L`;
}

export function formatConsumption(kmPerLitre) {
  return `${formatNumber(kmPerLitre, 1)}\u00A0km/L`;
}
