import type { SqlExecutor } from '@/db/database';
import { listAttachments } from '@/db/repos/attachments/attachments';
import { getCoach } from '@/db/repos/coaches';
import {
  findLastFuelChoice,
  listPlacesByPrefix,
  listRecentPlaces,
} from '@/db/repos/entries/entry-suggestions';
import { findLogEntry } from '@/db/repos/entries/log-entries';
import type { Coach } from '@/lib/records/coach';
import type { EntryType } from '@/lib/records/log-entry';

import { getToday, type OperationContext } from '../context';
import { loadServiceSchedule } from '../service/load-service-schedule';

/** Resolves to the coach's schedule, and to the fuel kind and unit that its next fill starts with. */
export async function loadEntryDefaults(context: OperationContext, coach: Coach) {
  const schedule = await loadServiceSchedule(context.db, coach, getToday(context));
  const lastChoice = await findLastFuelChoice(context.db, coach.id);
  return {
    schedule,
    fuelKind: lastChoice?.fuelKind ?? 'gas',
    fuelVolumeUnit: lastChoice?.fuelVolumeUnit ?? (coach.unit === 'mi' ? 'gal' : 'L'),
  };
}

export type EntryDefaults = Awaited<ReturnType<typeof loadEntryDefaults>>;

/** Resolves to null for a deleted entry. The defaults are those of the entry's own coach. */
export async function loadStoredEntry(context: OperationContext, id: string) {
  const entry = await findLogEntry(context.db, id);
  if (!entry) return null;
  return {
    entry,
    attachments: await listAttachments(context.db, { parentType: 'entry', parentId: id }),
    defaults: await loadEntryDefaults(context, await getCoach(context.db, entry.coachId)),
  };
}

export type StoredEntry = NonNullable<Awaited<ReturnType<typeof loadStoredEntry>>>;

/** Lists the coach's recent places, and then older ones that start with `typedText`. */
export async function listPlaceSuggestions(
  db: SqlExecutor,
  coachId: string,
  type: EntryType,
  typedText: string,
): Promise<string[]> {
  const prefix = typedText.trim();
  const recentPlaces = await listRecentPlaces(db, coachId, type);
  const olderPlaces = prefix === '' ? [] : await listPlacesByPrefix(db, type, prefix);
  const recentKeys = new Set(recentPlaces.map((place) => place.toLowerCase()));
  return [...recentPlaces, ...olderPlaces.filter((place) => !recentKeys.has(place.toLowerCase()))];
}
