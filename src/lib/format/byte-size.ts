import { formatNumber } from './number-format';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;
const GIBIBYTE = 1024 * MEBIBYTE;

/** `340 KB`, `2.4 MB`, `21 MB`, `1.2 GB`. The units are binary, as in the app's limits. */
export function formatByteSize(sizeBytes: number, locale: string): string {
  if (sizeBytes >= 1000 * MEBIBYTE) return `${formatNumber(sizeBytes / GIBIBYTE, locale, 1)} GB`;
  if (sizeBytes >= 10 * MEBIBYTE) return `${formatNumber(sizeBytes / MEBIBYTE, locale, 0)} MB`;
  if (sizeBytes >= 1000 * KIBIBYTE) return `${formatNumber(sizeBytes / MEBIBYTE, locale, 1)} MB`;
  return `${formatNumber(Math.ceil(sizeBytes / KIBIBYTE), locale, 0)} KB`;
}
