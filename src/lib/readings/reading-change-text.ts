import { roundReading } from '../decimal';
import { formatCount } from '../format/number-format';
import type { Coach } from '../records/coach';
import { formatReading } from '../units';
import { getMeterLabel } from './meter-labels';
import type { ReadingChange } from './reading-change';

/** The records that a manual correction overrides. */
export interface CorrectionCounts {
  entryCount?: number;
  itemCount?: number;
}

function describeAffectedRecords(
  { entryCount = 0, itemCount = 0 }: CorrectionCounts,
  locale: string,
) {
  const sentences: string[] = [];
  if (entryCount > 0) {
    const entries = formatCount(entryCount, locale, 'entry', 'entries');
    sentences.push(`${entries} with a higher reading will be marked for you to check.`);
  }
  if (itemCount > 0) {
    const items = formatCount(itemCount, locale, 'service item');
    sentences.push(`${items} will count from a lower reading.`);
  }
  return sentences;
}

/** Returns the message of the dialog that confirms `change`. */
export function describeReadingChange(
  change: ReadingChange & CorrectionCounts,
  coach: Pick<Coach, 'isTowable' | 'unit'>,
  locale: string,
): string {
  const { meter, kind, previousValue, nextValue } = change;
  const label = getMeterLabel(meter, coach);
  const formatValue = (value: number) => formatReading(value, meter, coach.unit, locale);
  const previous = formatValue(previousValue);
  if (nextValue === null) return `${label} will go from ${previous} to having no reading.`;

  const next = formatValue(nextValue);
  if (kind === 'jump') {
    const increase = formatValue(roundReading(nextValue - previousValue));
    return `${label} will go up by ${increase}, from ${previous} to ${next}.`;
  }
  const summary = `${label} will go down from ${previous} to ${next}.`;
  return [summary, ...describeAffectedRecords(change, locale)].join(' ');
}
