import { MAX_ARCHIVE_INDEX_BYTES, MAX_TRANSFER_DATA_BYTES } from '@/constants/archive-limits';
import { assertMemberSize, assertReadable } from '@/lib/archive/archive-error';
import { assertArchiveKind } from '@/lib/archive/archive-kind';
import { assertMembersListed, MANIFEST_NAME, parseJson } from '@/lib/archive/manifest';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import { parseTransferData } from '@/lib/transfer/parse-transfer-data';
import {
  TRANSFER_DATA_NAME,
  transferManifestSchema,
  type TransferData,
  type TransferManifest,
} from '@/lib/transfer/transfer-format';

import { readListedMember, verifyFileMembers, withZipReader } from '../archive/read-archive';
import type { OperationContext } from '../context';

export interface VerifiedTransfer {
  uri: string;
  manifest: TransferManifest;
  data: TransferData;
}

/** Verifies every checksum, count, reference and field of a transfer file. It writes nothing. */
export function inspectTransfer(
  context: OperationContext,
  uri: string,
  task: LongTask,
): Promise<VerifiedTransfer> {
  return withZipReader(context, uri, async (zip) => {
    await assertArchiveKind(zip, 'transfer');
    const manifestBytes = await zip.readCheckedMember(MANIFEST_NAME, MAX_ARCHIVE_INDEX_BYTES);
    const manifest = parseJson(transferManifestSchema, manifestBytes, MANIFEST_NAME);
    assertMembersListed(zip.entries.keys(), manifest.members, [MANIFEST_NAME]);

    const dataMember = manifest.members.find(({ name }) => name === TRANSFER_DATA_NAME);
    assertReadable(dataMember, `Manifest does not list name=${TRANSFER_DATA_NAME}`);
    assertMemberSize(dataMember, MAX_TRANSFER_DATA_BYTES, 'The records in a transfer');
    const dataBytes = await readListedMember(context, zip, dataMember);
    const data = await parseTransferData(dataBytes, manifest, createSubtask(task, 0, 0.3));

    const fileMembers = manifest.members.filter((member) => member !== dataMember);
    await verifyFileMembers(context, zip, fileMembers, null, createSubtask(task, 0.3, 1));
    return { uri, manifest, data };
  });
}
