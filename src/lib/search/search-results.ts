import type { Attachment } from '../records/attachment';
import {
  getEntryHeadline,
  getEntryPlace,
  type HeadlineFields,
  type LogEntry,
} from '../records/log-entry';
import { hasMatch, type MarkedText } from './marked-text';

export const SEARCH_SECTIONS = ['entries', 'attachments', 'contacts', 'wallet'] as const;
export type SearchSection = (typeof SEARCH_SECTIONS)[number];

/** `entry` has marked text in place of its own, and only an excerpt of its notes. */
export interface EntryResult {
  section: 'entries';
  id: string;
  entry: LogEntry;
}

/** What a result shows of the entry that holds an attachment. */
export type ParentEntry = HeadlineFields & Pick<LogEntry, 'coachId' | 'type' | 'date'>;

export interface AttachmentResult extends Pick<
  Attachment,
  'id' | 'parentType' | 'parentId' | 'filePath' | 'mime'
> {
  section: 'attachments';
  fileName: MarkedText;
  excerpt: MarkedText | null;
  /** The name of a parent coach or contact. */
  parentName: string | null;
  parentEntry: ParentEntry | null;
}

export interface PersonalResult {
  section: 'contacts' | 'wallet';
  id: string;
  title: MarkedText;
  excerpt: MarkedText | null;
}

export type SearchResult = EntryResult | AttachmentResult | PersonalResult;

export interface SectionResults {
  section: SearchSection;
  results: SearchResult[];
  /** Counts every match, also those beyond the limit. */
  matchCount: number;
}

/** Chooses a result's lines, so that a match outside the headline and the place is still shown. */
export function getEntryResultText(markedEntry: LogEntry) {
  const headline = getEntryHeadline(markedEntry);
  const entryPlace = getEntryPlace(markedEntry);
  const place = entryPlace === headline ? null : entryPlace;
  const { completedItems, locationText, category, fuelKind, notes } = markedEntry;
  const excerpt = [
    ...completedItems.map(({ name }) => name),
    locationText,
    category,
    fuelKind,
    notes,
  ]
    .filter((text) => hasMatch(text) && text !== headline)
    .join(' · ');
  return { headline, place, excerpt: excerpt || null };
}

export type SearchListItem =
  | { kind: 'header'; key: string; section: SearchSection; matchCount: number }
  | { kind: 'result'; key: string; result: SearchResult; isFirst: boolean; isLast: boolean }
  | { kind: 'more'; key: string; section: SearchSection };

/** Flattens the sections that have matches into the items of one virtualized list. */
export function toSearchListItems(sections: SectionResults[]): SearchListItem[] {
  return sections.flatMap(({ section, results, matchCount }): SearchListItem[] => {
    if (results.length === 0) return [];
    const hasMore = matchCount > results.length;
    const resultItems = results.map((result, index) => ({
      kind: 'result' as const,
      key: result.id,
      result,
      isFirst: index === 0,
      isLast: index === results.length - 1 && !hasMore,
    }));
    return [
      { kind: 'header', key: section, section, matchCount },
      ...resultItems,
      ...(hasMore ? [{ kind: 'more' as const, key: `more-${section}`, section }] : []),
    ];
  });
}
