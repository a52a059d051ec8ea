import { withRegion } from './region';

const formats = new Map<string, Intl.NumberFormat>();

/** At most one decimal, in the marks of the language and the region. */
export function formatNumber(value: number, language: string): string {
  const locale = withRegion(language);
  const format = formats.get(locale) ?? new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  formats.set(locale, format);
  // French groups digits with a narrow space that none of the fonts has.
  return format.format(value).replace(/\u202F/g, '\u00A0');
}
