import type { Href } from 'expo-router';

import { AttachmentThumbnail } from '@/components/attachments/attachment-thumbnail';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { sizes } from '@/constants/theme';
import { useCoachLabel } from '@/hooks/search/use-coach-label';
import { formatDate } from '@/lib/format/date-format';
import { isImage } from '@/lib/records/attachment';
import { getEntryHeadline } from '@/lib/records/log-entry';
import { hasMatch } from '@/lib/search/marked-text';
import type { AttachmentResult } from '@/lib/search/search-results';

import { ResultRow } from './result-row';

const PHOTO_HEIGHT = 58;

function describeParent({ parentType, parentId, parentName, parentEntry }: AttachmentResult): {
  name: string | null;
  kind: string;
  detail: string | null;
  href: Href;
} {
  if (parentEntry) {
    return {
      name: getEntryHeadline(parentEntry),
      kind: ENTRY_TYPE_APPEARANCE[parentEntry.type].label,
      detail: formatDate(parentEntry.date),
      href: `/entries/${parentId}`,
    };
  }
  return parentType === 'contact'
    ? { name: parentName, kind: 'Contact', detail: null, href: `/contacts/${parentId}` }
    : { name: null, kind: 'Documents', detail: parentName, href: `/documents?coachId=${parentId}` };
}

/** The title is the file's name where that matches, and otherwise the record that it belongs to. */
export function AttachmentResultRow({ result }: { result: AttachmentResult }) {
  const coachLabel = useCoachLabel(result.parentEntry?.coachId);
  const { name, kind, detail, href } = describeParent(result);
  const showsFileName = hasMatch(result.fileName) || name === null;
  const height = isImage(result) ? PHOTO_HEIGHT : sizes.tile;
  return (
    <ResultRow
      leading={<AttachmentThumbnail attachment={result} width={sizes.tile} height={height} />}
      title={showsFileName ? result.fileName : name}
      excerpt={hasMatch(result.excerpt) ? result.excerpt : null}
      details={[showsFileName ? (name ?? kind) : kind, detail, coachLabel]}
      href={href}
    />
  );
}
