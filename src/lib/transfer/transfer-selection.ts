import { sumSizes } from '../archive/manifest';
import type { CalendarDate } from '../dates/calendar-date';
import type { Attachment } from '../records/attachment';
import type { EntryType } from '../records/log-entry';

export const OPTIONAL_ENTRY_TYPES = ['fuel', 'campground', 'restaurant', 'expense'] as const;
export type OptionalEntryType = (typeof OPTIONAL_ENTRY_TYPES)[number];

/** Typical sizes after compression. A file adds its zip headers, manifest entry and recognized text. */
const ESTIMATED_BYTES = { base: 1_500, perRecord: 50, perFile: 400 };

/** What the seller chose to add to the service items and the maintenance entries. */
export interface TransferSelection {
  entryTypes: readonly OptionalEntryType[];
  /** Applies to the attachments of entries, and not to coach documents. */
  includesAttachments: boolean;
  excludedAttachmentIds: ReadonlySet<string>;
  includedDocumentIds: ReadonlySet<string>;
}

/** Stays and meals say where the seller was, and files show addresses, so all of them start off. */
export const DEFAULT_TRANSFER_SELECTION: TransferSelection = {
  entryTypes: [],
  includesAttachments: false,
  excludedAttachmentIds: new Set(),
  includedDocumentIds: new Set(),
};

/** An attachment of a coach or of one of its entries. The entry fields are null for a document. */
export interface CoachFile extends Attachment {
  entryType: EntryType | null;
  entryDate: CalendarDate | null;
  /** The entry's title, place or category. */
  entryName: string | null;
}

/** Everything that a transfer of one coach could hold. */
export interface TransferInventory {
  serviceItemCount: number;
  entryCounts: Record<EntryType, number>;
  files: CoachFile[];
}

export function listIncludedTypes(selection: TransferSelection): EntryType[] {
  return ['maintenance', ...selection.entryTypes];
}

export function sumEntryCounts(
  entryCounts: Record<EntryType, number>,
  types: readonly EntryType[],
): number {
  return types.reduce((sum, type) => sum + entryCounts[type], 0);
}

/** Lists the attachments of the included entries, whether or not the seller has deselected them. */
export function listOfferedAttachments(files: CoachFile[], selection: TransferSelection) {
  const includedTypes = listIncludedTypes(selection);
  return files.filter(({ entryType }) => entryType !== null && includedTypes.includes(entryType));
}

export function listDocuments(files: CoachFile[]): CoachFile[] {
  return files.filter(({ entryType }) => entryType === null);
}

export function isFileSelected({ id, entryType }: CoachFile, selection: TransferSelection) {
  return entryType === null
    ? selection.includedDocumentIds.has(id)
    : !selection.excludedAttachmentIds.has(id);
}

/** Lists the files that leave the phone. */
export function listIncludedFiles(files: CoachFile[], selection: TransferSelection): CoachFile[] {
  const attachments = selection.includesAttachments ? listOfferedAttachments(files, selection) : [];
  return [...attachments, ...listDocuments(files)].filter((file) =>
    isFileSelected(file, selection),
  );
}

export function setFilesSelected(
  selection: TransferSelection,
  files: CoachFile[],
  isSelected: boolean,
): TransferSelection {
  const excludedAttachmentIds = new Set(selection.excludedAttachmentIds);
  const includedDocumentIds = new Set(selection.includedDocumentIds);
  for (const { id, entryType } of files) {
    if (entryType === null) setMembership(includedDocumentIds, id, isSelected);
    else setMembership(excludedAttachmentIds, id, !isSelected);
  }
  return { ...selection, excludedAttachmentIds, includedDocumentIds };
}

function setMembership(ids: Set<string>, id: string, isMember: boolean) {
  if (isMember) ids.add(id);
  else ids.delete(id);
}

export function estimateTransferSize(inventory: TransferInventory, selection: TransferSelection) {
  const files = listIncludedFiles(inventory.files, selection);
  const entryCount = sumEntryCounts(inventory.entryCounts, listIncludedTypes(selection));
  const recordCount = inventory.serviceItemCount + entryCount;
  return (
    ESTIMATED_BYTES.base +
    ESTIMATED_BYTES.perRecord * recordCount +
    ESTIMATED_BYTES.perFile * files.length +
    sumSizes(files)
  );
}
