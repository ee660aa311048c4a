/** Markup that is safe to embed. Only `html` and the page shell create it. */
export interface Html {
  readonly markup: string;
}

/** Strings are escaped. Null, undefined and false print nothing, for conditional parts. */
export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
const SPECIAL_CHARACTERS = /[&<>"']/g;

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') {
    return value.replace(SPECIAL_CHARACTERS, (character) => ENTITIES[character] ?? character);
  }
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = literals[0] ?? '';
  for (let index = 0; index < values.length; index += 1) {
    markup += toMarkup(values[index]) + literals[index + 1];
  }
  return { markup };
}
