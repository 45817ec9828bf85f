import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useNewTransferDraft, useTransferCoach } from '@/hooks/transfer/use-transfer-draft';

import { TransferForm } from './transfer-form';

export function TransferScreen() {
  const coach = useTransferCoach();
  useNewTransferDraft();

  if (coach) return <TransferForm coach={coach} />;
  return (
    <Screen title="Transfer coach">
      <EmptyState
        title="No coach to transfer"
        message="Add a coach, and its logbook can go with it when you sell."
        action={{ label: 'Add your coach', onPress: () => router.replace('/coaches/new') }}
      />
    </Screen>
  );
}
