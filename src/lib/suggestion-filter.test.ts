import { filterSuggestions } from './suggestion-filter';

const STATIONS = ['Desert Travel Plaza', 'Mesa Diesel'];

it('offers every suggestion for blank text', () => {
  expect(filterSuggestions(STATIONS, '')).toEqual(['Desert Travel Plaza', 'Mesa Diesel']);
});

it('matches any part of a suggestion in any case', () => {
  expect(filterSuggestions(STATIONS, 'TRAVEL')).toEqual(['Desert Travel Plaza']);
});

it('omits the suggestion that is already typed', () => {
  expect(filterSuggestions(STATIONS, 'Mesa Diesel')).toEqual([]);
});
