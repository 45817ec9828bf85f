import { parseDecimal } from '../decimal';
import { getEntryMeter } from '../readings/entry-readings';
import type { EntryType, LogEntry } from '../records/log-entry';
import type { ServiceSchedule } from '../service/schedule';
import { formatReading, type Meter } from '../units';

interface ReadingInput {
  meter: Meter;
  text: string;
  type: EntryType;
  /** Null for a new entry. */
  storedEntry: LogEntry | null;
}

export interface ReadingNote {
  isWarning: boolean;
  text: string;
}

const CORRECTED_TEXTS: Record<Meter, string> = {
  odometer:
    "Check odometer. A correction overrode this reading, so it won't count until you change it.",
  genHours:
    "Check hours. A correction overrode this reading, so it won't count until you change it.",
};

/** Returns what the form says about a reading that will not count or will not be the current one. */
export function getReadingNote(
  { meter, text, type, storedEntry }: ReadingInput,
  { coach, readings }: Pick<ServiceSchedule, 'coach' | 'readings'>,
  locale: string,
): ReadingNote | null {
  if (getEntryMeter(coach, { type }, meter) === 'towOdometer') {
    return {
      isWarning: false,
      text: "The tow vehicle's odometer counts for fuel economy, not for the trailer's distance.",
    };
  }
  const value = parseDecimal(text, locale);
  if (value === null) return null;

  const isCorrected =
    storedEntry?.[meter === 'odometer' ? 'isOdometerCorrected' : 'isGenHoursCorrected'];
  if (isCorrected && value === storedEntry?.[meter]) {
    return { isWarning: true, text: CORRECTED_TEXTS[meter] };
  }

  const current = readings[meter];
  // Lowering the entry that set the current reading does change it, after a confirmation.
  if (!current || value >= current.value || current.entryId === storedEntry?.id) return null;
  const currentText = formatReading(current.value, meter, coach.unit, locale);
  return {
    isWarning: false,
    text: `Lower than the current reading, which stays at ${currentText}.`,
  };
}
