const formats = new Map<string, Intl.NumberFormat>();

/** At most one decimal, in the language's own marks. */
export function formatNumber(value: number, language: string): string {
  const format = formats.get(language) ?? new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  formats.set(language, format);
  // French groups digits with a narrow space that none of the fonts has.
  return format.format(value).replace(/\u202F/g, '\u00A0');
}
