import { ArchiveError } from '@/lib/archive/archive-error';
import { formatByteSize } from '@/lib/format/byte-size';

import type { OperationContext } from '../context';

/** Passes where the system does not report the free space. A write that then fails is cleaned up. */
export async function assertFreeSpace(
  { services }: OperationContext,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await services.files.getAvailableBytes();
  if (availableBytes === null || requiredBytes <= availableBytes) return;
  const formatSize = (sizeBytes: number) => formatByteSize(sizeBytes, services.region.locale);
  throw new ArchiveError(
    `requiredBytes=${requiredBytes} exceeds availableBytes=${availableBytes}`,
    'Not enough space',
    `This needs ${formatSize(requiredBytes)}, and your phone has ${formatSize(availableBytes)} free. Make some room and try again.`,
  );
}
