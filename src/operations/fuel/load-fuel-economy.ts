import type { SqlExecutor } from '@/db/database';
import { findSegmentStartDate, listFills, type FillSequence } from '@/db/repos/entries/fills';
import { listMeterEvents, listReadingsOfEntry } from '@/db/repos/readings/readings';
import type { CalendarDate, DateRange } from '@/lib/dates/calendar-date';
import { closeRange } from '@/lib/dates/date-range';
import { ECONOMY_UNITS } from '@/lib/fuel/economy-format';
import { getFillEconomy, type FillEconomy } from '@/lib/fuel/fill-economy';
import {
  calculateFuelEconomy,
  ENGINE_FUEL_KINDS,
  type Fill,
  type FuelEconomy,
} from '@/lib/fuel-economy';
import { getEntryMeter } from '@/lib/readings/entry-readings';
import { classifyReading } from '@/lib/readings/meter-history';
import type { Coach } from '@/lib/records/coach';
import type { FuelKind, LogEntry } from '@/lib/records/log-entry';

/** A fill in a form. `odometer` is as the meter shows it, and `id` is absent for a new entry. */
export type DraftFill = Omit<Fill, 'id'> & { id?: string };

const DRAFT_ID = 'draft';

function getFillSequence(coach: Coach, fuelKind: FuelKind | null): FillSequence {
  return { coachId: coach.id, fuelKind, meter: getEntryMeter(coach, { type: 'fuel' }, 'odometer') };
}

/** Loads the fills from `from` to `to`, and the earlier ones that their results depend on. */
async function loadFillWindow(
  db: SqlExecutor,
  sequence: FillSequence,
  from: CalendarDate,
  to: CalendarDate,
) {
  const startDate = await findSegmentStartDate(db, sequence, from);
  return listFills(db, sequence, startDate ?? from, to);
}

/** Resolves to the segments that close within `range`, and their average. */
export async function loadFuelEconomy(
  db: SqlExecutor,
  coach: Coach,
  range: DateRange,
): Promise<FuelEconomy> {
  const { from, to } = closeRange(range);
  const windows = await Promise.all(
    ENGINE_FUEL_KINDS.map((kind) => loadFillWindow(db, getFillSequence(coach, kind), from, to)),
  );
  return calculateFuelEconomy(windows.flat(), ECONOMY_UNITS[coach.unit].volumeUnit, from);
}

/** One window for each kind and month keeps a filtered page, which can span years, cheap. */
function groupIntoWindows(entries: LogEntry[]) {
  const windows = new Map<
    string,
    { fuelKind: FuelKind | null; from: CalendarDate; to: CalendarDate; fillIds: string[] }
  >();
  for (const { id, date, fuelKind } of entries) {
    const key = `${fuelKind} ${date.slice(0, 7)}`;
    const group = windows.get(key) ?? { fuelKind, from: date, to: date, fillIds: [] };
    if (date < group.from) group.from = date;
    if (date > group.to) group.to = date;
    group.fillIds.push(id);
    windows.set(key, group);
  }
  return [...windows.values()];
}

/** Takes any entries of `coach`. The result has a key for each gas or diesel fill with an odometer. */
export async function loadFillEconomies(
  db: SqlExecutor,
  coach: Coach,
  entries: LogEntry[],
): Promise<Record<string, FillEconomy>> {
  const fuelEntries = entries.filter(
    ({ type, fuelKind, odometer }) =>
      type === 'fuel' && fuelKind !== 'propane' && odometer !== null,
  );
  const economies: Record<string, FillEconomy> = {};
  for (const { fuelKind, from, to, fillIds } of groupIntoWindows(fuelEntries)) {
    const fills = await loadFillWindow(db, getFillSequence(coach, fuelKind), from, to);
    const result = calculateFuelEconomy(fills, ECONOMY_UNITS[coach.unit].volumeUnit);
    for (const id of fillIds) economies[id] = getFillEconomy(result, id);
  }
  return economies;
}

/** Resolves to the lifetime value that the draft's odometer will have once it is saved. */
async function resolveDraftOdometer(
  db: SqlExecutor,
  { coachId, meter }: FillSequence,
  { id, date, odometer }: DraftFill,
) {
  if (odometer === null) return null;
  const storedReadings = id === undefined ? [] : await listReadingsOfEntry(db, id);
  // An unchanged value keeps its sequence, so an earlier correction still overrides it.
  const unchanged = storedReadings.find(
    (reading) => reading.meter === meter && reading.value === odometer,
  );
  const { lifetimeValue, isCorrected } = classifyReading(
    { sequence: unchanged?.sequence ?? Infinity, source: 'entry', date, value: odometer },
    await listMeterEvents(db, coachId, meter),
  );
  return isCorrected ? null : lifetimeValue;
}

/** Resolves to what the row of `draft` will show once it is saved. */
export async function loadDraftEconomy(
  db: SqlExecutor,
  coach: Coach,
  draft: DraftFill,
): Promise<FillEconomy> {
  const sequence = { ...getFillSequence(coach, draft.fuelKind), excludedId: draft.id };
  const storedFills = await loadFillWindow(db, sequence, draft.date, draft.date);
  const odometer = await resolveDraftOdometer(db, sequence, draft);
  const fill = { ...draft, id: draft.id ?? DRAFT_ID, odometer };
  const { volumeUnit } = ECONOMY_UNITS[coach.unit];
  return getFillEconomy(calculateFuelEconomy([...storedFills, fill], volumeUnit), fill.id);
}
