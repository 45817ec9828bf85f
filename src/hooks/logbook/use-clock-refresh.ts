import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addDays, toLocalInstant } from '@/lib/calendar-date';
import { getToday, type OperationContext } from '@/operations/context';
import { syncReminders } from '@/operations/reminders/sync-reminders';
import { useTodayStore } from '@/stores/today';

/** Syncs reminders at launch. On foreground and at midnight it also re-reads the date and all queries. */
export function useClockRefresh(context: OperationContext): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function syncWithClock() {
      const today = getToday(context);
      useTodayStore.setState({ today });
      void syncReminders(context);
      const midnight = toLocalInstant(addDays(today, 1), 0);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshAll,
        midnight.getTime() - context.services.clock.getNow().getTime(),
      );
    }

    function refreshAll() {
      syncWithClock();
      void queryClient.invalidateQueries();
    }

    syncWithClock();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAll();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [context, queryClient]);
}
