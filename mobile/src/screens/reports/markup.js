const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value other than Markup. Read the result's `source`. */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}

/** Exempts `source` from escaping. It must contain no user input. */
export function trustMarkup(source) {
  return new Markup(source);
}
