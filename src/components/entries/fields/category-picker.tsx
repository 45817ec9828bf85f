import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { getCategoryOptions } from '@/lib/entries/category-options';
import { toCategoryKey, type EntryType } from '@/lib/records/log-entry';

interface CategoryPickerProps {
  type: EntryType;
  usedCategories: string[];
  selectedCategory: string;
  onSelect: (category: string) => void;
}

export function CategoryPicker({ onSelect, ...search }: CategoryPickerProps) {
  const [searchText, setSearchText] = useState('');
  const { categories, newCategory } = getCategoryOptions({ ...search, searchText });
  return (
    <>
      <SearchField label="Find or add a category" value={searchText} onChangeText={setSearchText} />
      <RowGroup>
        {categories.map((category) => (
          <RadioRow
            key={category}
            label={category}
            isSelected={toCategoryKey(category) === toCategoryKey(search.selectedCategory)}
            onPress={() => onSelect(category)}
          />
        ))}
        {newCategory !== null && (
          <ListRow
            icon="add"
            title={`Add “${newCategory}”`}
            onPress={() => onSelect(newCategory)}
          />
        )}
      </RowGroup>
    </>
  );
}
