import { findListChange } from './list-change';

it.each([
  ['abcd', 'abxcd', { index: 2, countChange: 1 }],
  ['abcd', 'xyabcd', { index: 0, countChange: 2 }],
  ['abcd', 'acd', { index: 1, countChange: -1 }],
  ['abcd', 'acde', { index: 1, countChange: -1 }],
  ['abcd', 'abcd', null],
  ['abcd', 'abcdefgh', null],
  ['abcd', 'wxyz', null],
])('finds between %s and %s the change %j', (previousKeys, nextKeys, expected) => {
  expect(findListChange([...previousKeys], [...nextKeys])).toEqual(expected);
});
