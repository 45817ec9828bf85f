import type { SearchResult } from '@/lib/search/search-results';

import { AttachmentResultRow } from './attachment-result-row';
import { EntryResultRow } from './entry-result-row';
import { ResultRow } from './result-row';

export function SearchResultRow({ result }: { result: SearchResult }) {
  if (result.section === 'entries') return <EntryResultRow result={result} />;
  if (result.section === 'attachments') return <AttachmentResultRow result={result} />;

  const { section, id, title, excerpt } = result;
  return (
    <ResultRow
      icon={section === 'contacts' ? 'person' : 'wallet'}
      title={title}
      excerpt={excerpt === title ? null : excerpt}
      details={[]}
      href={section === 'contacts' ? `/contacts/${id}` : `/wallet/${id}`}
    />
  );
}
