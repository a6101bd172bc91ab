/** Inserts the colon while digits are typed, since the number pad has no colon key. */
export function maskTime(text) {
  return text.replace(/\D/g, '').replace(/^(\d{1,2})(\d{2})$/, '$1:$2');
}

/** Parses "9" or "9:30" into "09:00" or "09:30", or returns null. */
export function parseTime(text) {
  const match = /^([01]?\d|2[0-3])(?::([0-5]\d))?$/.exec(text);
  return match && `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`;
}
