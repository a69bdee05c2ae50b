import escapeHtml from 'escape-html';

/** Markup that is safe to send. Construct it directly only from constants of this codebase. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

type Interpolation = Markup | readonly Markup[] | string | number | false | null;

function serializeValue(value: Interpolation | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (value instanceof Markup) return value.source;
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value that is not `Markup`. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
