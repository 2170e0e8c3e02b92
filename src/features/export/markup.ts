/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = Markup | string | number | false | undefined | MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: MarkupValue): string {
  if (value === false || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every value except `Markup`, and omits `false` and `undefined`. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}
