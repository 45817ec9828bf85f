import { sumSizes } from '@/lib/archive/manifest';
import { formatByteSize } from '@/lib/format/byte-size';

import { useFormat } from '../use-format';

/** The number formats, with those that the transfer and backup screens add. */
export function useArchiveFormat() {
  const format = useFormat();
  const formatSize = (sizeBytes: number) => formatByteSize(sizeBytes, format.locale);

  /** `38 files · 21 MB` */
  function formatFileTotal(fileCount: number, sizeBytes: number) {
    if (fileCount === 0) return 'No files';
    return `${format.formatCount(fileCount, 'file')} · ${formatSize(sizeBytes)}`;
  }

  /** `38 files · 21 MB`, or `36 of 38 files · 20 MB` when some are deselected. */
  function formatFileSelection(selectedFiles: { sizeBytes: number }[], fileCount: number) {
    const sizeBytes = sumSizes(selectedFiles);
    if (selectedFiles.length === fileCount) return formatFileTotal(fileCount, sizeBytes);
    if (selectedFiles.length === 0) return `0 of ${format.formatCount(fileCount, 'file')}`;
    return `${format.formatNumber(selectedFiles.length)} of ${formatFileTotal(fileCount, sizeBytes)}`;
  }

  return {
    ...format,
    formatSize,
    formatFileTotal,
    formatFileSelection,
    formatEntryCount: (entryCount: number) => format.formatCount(entryCount, 'entry', 'entries'),
  };
}
