import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/search/use-search';

import { SearchResultList } from './search-result-list';

export function SearchScreen() {
  const { text, query, changeText, showMore } = useSearch();
  return (
    <Screen
      title="Search"
      isScrollable={false}
      headerContent={
        <SearchField label="Search your logbook" value={text} onChangeText={changeText} autoFocus />
      }
    >
      <QueryView query={query}>
        {({ searchText, items }) => (
          <SearchResultList
            searchText={searchText}
            items={items}
            onShowMore={showMore}
            onClear={() => changeText('')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
