import { getCategoryOptions } from './category-options';

const SEARCH = {
  type: 'restaurant',
  usedCategories: ['Takeout', 'DINING'],
  selectedCategory: 'Dining',
  searchText: '',
} as const;

it("lists the owner's categories first, each once in any case", () => {
  expect(getCategoryOptions(SEARCH)).toEqual({
    categories: ['Takeout', 'DINING', 'Coffee'],
    newCategory: null,
  });
});

it('offers typed text as a new category', () => {
  expect(getCategoryOptions({ ...SEARCH, searchText: ' Take ' })).toEqual({
    categories: ['Takeout'],
    newCategory: 'Take',
  });
});

it('offers no new category for an existing one in another case', () => {
  expect(getCategoryOptions({ ...SEARCH, searchText: 'takeOUT' })).toEqual({
    categories: ['Takeout'],
    newCategory: null,
  });
});
