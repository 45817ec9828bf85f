import { classifyReading } from '../readings/meter-history';
import type { Reading } from '../records/reading';
import { getTypedReading, type ServiceItem } from '../records/service-item';
import { METERS, type Meter } from '../units';

type MeterValue = Pick<Reading, 'meter' | 'source' | 'date' | 'value' | 'sequence'>;

export function getBaselineSequences(item: ServiceItem): Record<Meter, number> {
  return { odometer: item.odometerSequence, genHours: item.genHoursSequence };
}

function listTypedBaselines(item: ServiceItem): MeterValue[] {
  return METERS.flatMap((meter) => {
    const reading = getTypedReading(item, meter);
    return reading ? { ...reading, meter } : [];
  });
}

/**
 * Selects every replacement, and the corrections that override a value that travels. Any other
 * correction would only reveal that an excluded entry had an incorrect reading.
 *
 * `events` are ordered by date and then sequence. The result is ordered by sequence.
 */
export function selectMeterEvents(
  events: Reading[],
  entryReadings: Reading[],
  items: ServiceItem[],
): Reading[] {
  const replacements = events.filter(({ source }) => source === 'replacement');
  const values = [...entryReadings, ...replacements, ...items.flatMap(listTypedBaselines)];

  function overridesValue(correction: Reading): boolean {
    const meterEvents = [
      ...replacements.filter(({ meter }) => meter === correction.meter),
      correction,
    ];
    return values
      .filter(({ meter, value }) => meter === correction.meter && value > correction.value)
      .some((value) => classifyReading(value, meterEvents).isCorrected);
  }

  return events
    .filter((event) => event.source === 'replacement' || overridesValue(event))
    .sort((first, second) => first.sequence - second.sequence);
}

/** The file holds counts, since gaps in sequences would reveal how many readings were excluded. */
export function countPriorEvents(
  events: Reading[],
  sequences: Partial<Record<Meter, number>>,
): Record<Meter, number> {
  const countUpTo = (sequence = 0) => events.filter((event) => event.sequence <= sequence).length;
  return { odometer: countUpTo(sequences.odometer), genHours: countUpTo(sequences.genHours) };
}
