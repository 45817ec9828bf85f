import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getToday, type OperationContext } from '@/operations/context';
import { syncReminders } from '@/operations/reminders/sync-reminders';
import { useTodayStore } from '@/stores/today';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Syncs reminders at launch. On foreground and on a change of date it also reloads all queries. */
export function useClockRefresh(context: OperationContext): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function refreshAll() {
      useTodayStore.setState({ today: getToday(context) });
      void syncReminders(context);
      void queryClient.invalidateQueries();
    }

    // It runs on every full minute, since a change of time zone moves midnight.
    function checkDate() {
      if (getToday(context) !== useTodayStore.getState().today) refreshAll();
      const elapsedMs = context.services.clock.getNow().getTime() % MILLISECONDS_PER_MINUTE;
      timeoutId = setTimeout(checkDate, MILLISECONDS_PER_MINUTE - elapsedMs);
    }

    void syncReminders(context);
    checkDate();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAll();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [context, queryClient]);
}
