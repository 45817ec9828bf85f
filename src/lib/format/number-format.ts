const numberFormats = new Map<string, Intl.NumberFormat>();

/** Returns a cached formatter: constructing one is a native call on Hermes. */
export function getNumberFormat(locale: string, options: Intl.NumberFormatOptions) {
  const cacheKey = locale + JSON.stringify(options);
  let format = numberFormats.get(cacheKey);
  if (!format) {
    // Latin digits keep formatted values readable by parseDecimal.
    format = new Intl.NumberFormat(locale, { ...options, numberingSystem: 'latn' });
    numberFormats.set(cacheKey, format);
  }
  return format;
}

/** Formats with grouping and without trailing zeros: `48,260`, `412.6`. */
export function formatNumber(value: number, locale: string, maxDecimalCount = 1): string {
  return getNumberFormat(locale, { maximumFractionDigits: maxDecimalCount }).format(value);
}

/** Formats with exactly `decimalCount` decimals: `170.00`. */
export function formatFixed(value: number, locale: string, decimalCount: number): string {
  return getNumberFormat(locale, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(value);
}

/** Formats a count with its noun: `1 entry`, `1,200 entries`. */
export function formatCount(
  count: number,
  locale: string,
  singular: string,
  plural = `${singular}s`,
) {
  return `${formatNumber(count, locale)} ${count === 1 ? singular : plural}`;
}

const decimalSeparators = new Map<string, '.' | ','>();

export function getDecimalSeparator(locale: string): '.' | ',' {
  let separator = decimalSeparators.get(locale);
  if (!separator) {
    // Hermes on iOS has no NumberFormat.formatToParts.
    separator = formatNumber(1.5, locale).includes(',') ? ',' : '.';
    decimalSeparators.set(locale, separator);
  }
  return separator;
}
