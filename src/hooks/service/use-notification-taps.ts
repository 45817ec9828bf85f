import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLogbook } from '@/context/logbook';
import { findServiceItem } from '@/db/repos/service/service-items';
import { runBestEffort } from '@/operations/context';
import type { NotificationTarget } from '@/services/types';

import { useCoaches } from '../coaches/use-coaches';
import { useSelectCoach } from '../coaches/use-selected-coach';
import { openServiceList } from './open-service-list';

/** Opens what a tapped notification names, including the tap that launched the app. Mount it once. */
export function useNotificationTaps(): void {
  const context = useLogbook();
  const coaches = useCoaches();
  const selectCoach = useSelectCoach();

  const openTarget = useEffectEvent(async (target: NotificationTarget) => {
    if (target.kind === 'walletItem') {
      router.navigate(`/wallet/${target.id}`);
    } else if (target.kind === 'serviceList') {
      if (coaches.some(({ id }) => id === target.coachId)) selectCoach(target.coachId);
      openServiceList();
    } else {
      const item = await findServiceItem(context.db, target.id);
      if (item) selectCoach(item.coachId);
      // The detail screen also explains an item that no longer exists.
      router.navigate(`/service-items/${target.id}`);
    }
  });

  useEffect(
    () =>
      context.services.notifier.subscribeToTaps((target) => {
        const description = `open notification target kind=${target.kind}`;
        void runBestEffort(context, description, () => openTarget(target));
      }),
    [context],
  );
}
