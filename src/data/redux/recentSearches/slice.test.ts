import {clearMemberData} from '../session/actions';
import {addRecentSearches, recentSearchesSlice} from './slice';

const {reducer} = recentSearchesSlice;

test('a repeated search moves to the front, whatever its case and accents', () => {
  const state = reducer(
    {texts: ['gauff', 'swiatek']},
    addRecentSearches(['Świątek ']),
  );

  expect(state.texts).toEqual(['Świątek', 'gauff']);
});

test('blank text is not recorded', () => {
  expect(reducer({texts: []}, addRecentSearches(['  '])).texts).toEqual([]);
});

test('the seventh search drops the oldest', () => {
  const state = reducer({texts: [...'abcdef']}, addRecentSearches(['g']));

  expect(state.texts).toEqual([...'gabcde']);
});

test('clearMemberData removes every search', () => {
  expect(reducer({texts: ['gauff']}, clearMemberData()).texts).toEqual([]);
});
