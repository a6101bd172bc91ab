const MAX_INTEGER_DIGITS = 12;
const PLAIN_OR_GROUPED = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const DOT_DECIMAL = /^(\d+)\.(\d{1,2})$/;

/**
 * Parses a typed number into `{ integer, fraction }` digit strings, or returns null.
 * A comma is the decimal separator. A dot before exactly three digits groups thousands, and a lone
 * dot before one or two digits is decimal. "R$", "km" and spaces are ignored.
 */
export function parseDigits(text) {
  const compact = text.replace(/r\$|km|\s/gi, '').replace(/^[,.](?=\d{1,2}$)/, '0,');
  const match = PLAIN_OR_GROUPED.exec(compact) ?? DOT_DECIMAL.exec(compact);
  if (!match) return null;
  const integer = match[1].replace(/\./g, '').replace(/^0+(?=\d)/, '');
  return integer.length > MAX_INTEGER_DIGITS ? null : { integer, fraction: match[2] ?? '' };
}

/** Returns a decimal string with two places, such as "89.90", or null. */
export function parseMoney(text) {
  const digits = parseDigits(text);
  if (!digits || digits.fraction.length > 2) return null;
  return `${digits.integer}.${digits.fraction.padEnd(2, '0')}`;
}

/** Returns a whole number, or null. "12,500" is refused: it may mean 12.5 or 12500. */
export function parseInteger(text) {
  const digits = parseDigits(text);
  return digits && /^0{0,2}$/.test(digits.fraction) ? Number(digits.integer) : null;
}

const formatters = new Map();

/** Both languages use Brazilian separators, which are also the ones that users type. */
export function formatNumber(value, fractionDigits = 0) {
  if (!formatters.has(fractionDigits)) {
    const options = {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
    formatters.set(fractionDigits, new Intl.NumberFormat('pt-BR', options));
  }
  return formatters.get(fractionDigits).format(Number(value));
}

export function formatKm(km) {
  return `${formatNumber(km)}\u00A0km`;
}

export function formatMoney(amount) {
  return `R$\u00A0${formatNumber(amount, 2)}`;
}

/** Rounds to whole reais, for values such as a FIPE quote. */
export function formatWholeMoney(amount) {
  return `R$\u00A0${formatNumber(amount)}`;
}

/** Formats the fraction -0.065 as "−6,5%". A value that rounds to zero has no sign. */
export function formatSignedPercent(fraction) {
  const magnitude = formatNumber(Math.abs(fraction) * 100, 1);
  if (magnitude === formatNumber(0, 1)) return '0%';
  return `${fraction < 0 ? '−' : '+'}${magnitude}%`;
}

export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1024, 1)} MB`;
}
