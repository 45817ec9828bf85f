import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import {
  estimateTransferSize,
  OPTIONAL_ENTRY_TYPES,
  type OptionalEntryType,
  type TransferInventory,
  type TransferSelection,
} from '@/lib/transfer/transfer-selection';
import { setTransferSelection } from '@/stores/transfer-draft';

import { AttachmentsRow } from './attachments-row';
import { DocumentsRow } from './documents-row';
import { ENTRY_GROUP_LABELS } from './entry-type-labels';

interface TransferInclusionsProps {
  inventory: TransferInventory;
  selection: TransferSelection;
}

export function TransferInclusions({ inventory, selection }: TransferInclusionsProps) {
  const { formatCount, formatEntryCount, formatSize } = useArchiveFormat();
  const { serviceItemCount, entryCounts, files } = inventory;
  const isAllSelected =
    selection.includesAttachments && selection.entryTypes.length === OPTIONAL_ENTRY_TYPES.length;

  function toggleAll() {
    const entryTypes = isAllSelected ? [] : OPTIONAL_ENTRY_TYPES;
    setTransferSelection({ ...selection, entryTypes, includesAttachments: !isAllSelected });
  }

  function setTypeIncluded(type: OptionalEntryType, isIncluded: boolean) {
    const otherTypes = selection.entryTypes.filter((otherType) => otherType !== type);
    setTransferSelection({
      ...selection,
      entryTypes: isIncluded ? [...otherTypes, type] : otherTypes,
    });
  }

  return (
    <>
      <SectionHeader title="Always included" />
      <RowGroup>
        <ListRow
          icon={ENTRY_TYPE_APPEARANCE.maintenance.icon}
          tone="maintenance"
          title="Service and maintenance"
          subtitle={`${formatCount(serviceItemCount, 'item')} · ${formatEntryCount(entryCounts.maintenance)}, with their costs and notes`}
          accessory={<Icon name="checkmark-circle" size={24} color="ok" />}
        />
      </RowGroup>

      <SectionHeader
        title="Your choice"
        action={{ label: isAllSelected ? 'Select none' : 'Select all', onPress: toggleAll }}
      />
      <RowGroup>
        <AttachmentsRow files={files} selection={selection} />
        {OPTIONAL_ENTRY_TYPES.map((type) => (
          <SwitchRow
            key={type}
            icon={ENTRY_TYPE_APPEARANCE[type].icon}
            tone={type}
            label={ENTRY_GROUP_LABELS[type]}
            description={formatEntryCount(entryCounts[type])}
            value={selection.entryTypes.includes(type)}
            onChange={(isIncluded) => setTypeIncluded(type, isIncluded)}
          />
        ))}
      </RowGroup>
      <DocumentsRow files={files} selection={selection} />
      <Note
        text={`The file will be about ${formatSize(estimateTransferSize(inventory, selection))}. You keep your own copy.`}
      />
    </>
  );
}
