import { QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { removeStaleFiles } from '@/operations/attachments/remove-stale-files';
import { getToday, type OperationContext } from '@/operations/context';
import { openLogbook } from '@/operations/open-logbook';
import type { Services } from '@/services/types';
import { SELECTED_COACH_FLAG, useSelectedCoachStore } from '@/stores/selected-coach';
import { useTodayStore } from '@/stores/today';

import { createCoachesQuery, createSettingsQuery } from './global-queries';

type LaunchState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: OperationContext; queryClient: QueryClient };

function createQueryClient({ logger }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) =>
        logger.logError(`Query key=${String(query.queryKey[0])} failed`, error),
    }),
    // Data changes only through this app, so a result is fresh until a write invalidates it. It is
    // dropped with its last screen, so a form never starts from an outdated copy.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

async function launchLogbook(services: Services): Promise<LaunchState> {
  const queryClient = createQueryClient(services);
  let context: OperationContext | undefined;
  try {
    context = await openLogbook(services);
    await queryClient.fetchQuery(createCoachesQuery(context));
    await queryClient.fetchQuery(createSettingsQuery(context));
    useSelectedCoachStore.setState({
      selectedCoachId: await services.flags.getItem(SELECTED_COACH_FLAG),
    });
    useTodayStore.setState({ today: getToday(context) });
    return { status: 'ready', context, queryClient };
  } catch (error) {
    services.logger.logError('Failed to open the logbook', error);
    await context?.db.close();
    return { status: 'failed', error };
  }
}

/** Opens the logbook once for each mount, and again on `retry` after a failure. */
export function useLaunch(): { state: LaunchState; retry: () => void } {
  const services = useServices();
  const [state, setState] = useState<LaunchState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    void launchLogbook(services).then((result) => {
      setState(result);
      if (result.status === 'ready') void removeStaleFiles(result.context);
    });
  }, [services, attemptCount]);

  const retry = () => {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  };
  return { state, retry };
}
