import { ArchiveReadyScreen } from '@/components/archive/archive-ready-screen';
import { FailureBanner } from '@/components/archive/failure-banner';
import { CoachPicker } from '@/components/coaches/coach-picker';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useTransferInventory } from '@/hooks/transfer/use-transfer-draft';
import { useTransferExport } from '@/hooks/transfer/use-transfer-export';
import { useFormat } from '@/hooks/use-format';
import type { Coach } from '@/lib/records/coach';
import { ENTRY_TYPES, type EntryType } from '@/lib/records/log-entry';
import {
  listIncludedTypes,
  sumEntryCounts,
  type TransferInventory,
} from '@/lib/transfer/transfer-selection';
import { resetTransferDraft, useTransferDraftStore } from '@/stores/transfer-draft';

import { TransferInclusions } from './transfer-inclusions';

export function TransferForm({ coach }: { coach: Coach }) {
  const { formatNumber } = useFormat();
  const inventoryQuery = useTransferInventory(coach.id);
  const selection = useTransferDraftStore((draft) => draft.selection);
  const { archive, createTransfer, shareArchive, failure, isRunning, fraction, cancel } =
    useTransferExport();

  if (archive) {
    return (
      <ArchiveReadyScreen
        screenTitle="Transfer coach"
        title="Ready for the next owner"
        message={`They open this file in Coachmile with "Import a coach". ${coach.name} stays on your phone until you delete it.`}
        archive={archive}
        onShare={shareArchive}
      />
    );
  }

  function renderFooter({ entryCounts }: TransferInventory) {
    const formatTotal = (types: readonly EntryType[]) =>
      formatNumber(sumEntryCounts(entryCounts, types));
    const entryShare = `${formatTotal(listIncludedTypes(selection))} of ${formatTotal(ENTRY_TYPES)}`;
    return (
      <>
        <FailureBanner failure={failure} />
        {!failure && (
          <Note icon="lock-closed" text="Your wallet and contacts are never included." />
        )}
        <Button
          label={`Create transfer file (${entryShare})`}
          accessibilityLabel={`Create transfer file (${entryShare} entries)`}
          onPress={() => void createTransfer(coach.id, selection)}
        />
      </>
    );
  }

  return (
    <Screen
      title="Transfer coach"
      subtitle="A clean logbook for the next owner"
      footer={inventoryQuery.data && renderFooter(inventoryQuery.data)}
    >
      <CoachPicker
        coach={coach}
        onSelect={(coachId) => coachId !== coach.id && resetTransferDraft(coachId)}
      />
      <QueryView query={inventoryQuery}>
        {(inventory) => <TransferInclusions inventory={inventory} selection={selection} />}
      </QueryView>
      <ProgressSheet
        isOpen={isRunning}
        title="Creating the transfer file"
        message="Keep Coachmile open until it's done."
        fraction={fraction}
        onCancel={cancel}
      />
    </Screen>
  );
}
