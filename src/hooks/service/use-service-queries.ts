import { getCurrentReadings } from '@/db/repos/readings/readings';
import { listServiceItems } from '@/db/repos/service/service-items';
import type { Coach } from '@/lib/records/coach';
import { loadServiceDetail } from '@/operations/service/load-service-detail';
import { loadCoachMeters } from '@/operations/service/load-service-schedule';

import { useLogbookQuery } from '../logbook/use-logbook-query';

/** The item may belong to any coach. The previous result stays while a longer history loads. */
export function useServiceDetail(id: string, historyLimit: number) {
  return useLogbookQuery(
    ['serviceDetail', id, historyLimit],
    (context) => loadServiceDetail(context, id, historyLimit),
    { keepsPreviousData: true },
  );
}

export function useCoachMeters(coach: Coach) {
  return useLogbookQuery(['coachMeters', coach], ({ db }) => loadCoachMeters(db, coach));
}

export function useStarterData(coach: Coach) {
  return useLogbookQuery(['starterData', coach.id], async ({ db }) => {
    const items = await listServiceItems(db, coach.id);
    return {
      readings: await getCurrentReadings(db, coach.id),
      existingNames: items.map(({ name }) => name),
    };
  });
}
