import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { Button } from '@/components/ui/button';
import { CardRow } from '@/components/ui/card-row';
import { EmptyState } from '@/components/ui/empty-state';
import { RowDivider } from '@/components/ui/row-divider';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import type { SearchListItem, SearchSection } from '@/lib/search/search-results';

import { SearchResultRow } from './search-result-row';

const SECTION_TEXT: Record<SearchSection, { title: string; moreLabel: string }> = {
  entries: { title: 'Entries', moreLabel: 'Show more entries' },
  attachments: {
    title: 'In receipts and documents',
    moreLabel: 'Show more receipts and documents',
  },
  contacts: { title: 'Contacts', moreLabel: 'Show more contacts' },
  wallet: { title: 'Wallet', moreLabel: 'Show more wallet items' },
};

interface SearchResultListProps {
  searchText: string;
  items: SearchListItem[];
  onShowMore: (section: SearchSection) => void;
  onClear: () => void;
}

export function SearchResultList({
  searchText,
  items,
  onShowMore,
  onClear,
}: SearchResultListProps) {
  const { formatNumber } = useFormat();
  const listRef = useRef<FlashListRef<SearchListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [searchText]);

  function renderItem({ item }: { item: SearchListItem }) {
    switch (item.kind) {
      case 'header':
        return (
          <SectionHeader
            title={SECTION_TEXT[item.section].title}
            detail={formatNumber(item.matchCount)}
          />
        );
      case 'result':
        return (
          <CardRow isFirst={item.isFirst} isLast={item.isLast}>
            <SearchResultRow result={item.result} />
          </CardRow>
        );
      case 'more':
        return (
          <CardRow isFirst={false} isLast>
            <Button
              label="Show more"
              accessibilityLabel={SECTION_TEXT[item.section].moreLabel}
              icon="chevron-down"
              variant="plain"
              isCompact
              onPress={() => onShowMore(item.section)}
            />
            <RowDivider inset={0} />
          </CardRow>
        );
    }
  }

  const emptyState =
    searchText === '' ? (
      <EmptyState
        illustration="search"
        title="Find anything"
        message="Search every coach's entries, and the words inside your receipts."
      />
    ) : (
      <EmptyState
        illustration="search"
        title="No results"
        message="Check the spelling, or try fewer words or just the start of one."
        action={{ label: 'Start over', onPress: onClear }}
      />
    );

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.kind === 'result' ? item.result.section : item.kind)}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
    />
  );
}
