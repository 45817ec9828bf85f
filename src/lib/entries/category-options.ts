import { DEFAULT_CATEGORIES } from '@/constants/categories';
import { SUGGESTED_CATEGORIES } from '@/constants/suggested-categories';

import { toCategoryKey, type EntryType } from '../records/log-entry';

interface CategorySearch {
  type: EntryType;
  usedCategories: readonly string[];
  selectedCategory: string;
  searchText: string;
}

/** `newCategory` is the search text, or null when that is blank or names a listed category. */
export function getCategoryOptions({
  type,
  usedCategories,
  selectedCategory,
  searchText,
}: CategorySearch) {
  const categoriesByKey = new Map<string, string>();
  const candidates = [
    ...usedCategories,
    DEFAULT_CATEGORIES[type],
    ...SUGGESTED_CATEGORIES[type],
    selectedCategory,
  ];
  for (const category of candidates) {
    const key = toCategoryKey(category);
    if (!categoriesByKey.has(key)) categoriesByKey.set(key, category);
  }

  const typedCategory = searchText.trim();
  const searchKey = toCategoryKey(typedCategory);
  return {
    categories: [...categoriesByKey]
      .filter(([key]) => key.includes(searchKey))
      .map(([, name]) => name),
    newCategory: typedCategory === '' || categoriesByKey.has(searchKey) ? null : typedCategory,
  };
}
