import {renderHook} from '@testing-library/react-native';
import type {Article} from 'data/api/generated/client';
import {createArticle} from 'test/factories/articles';
import {useStableOrder} from './useStableOrder';

const firstPage = Array.from({length: 30}, () => createArticle());

function updateLockedOrder(nextItems: Article[]) {
  const {result, rerender} = renderHook(
    (items: Article[]) => useStableOrder(items, true),
    {initialProps: firstPage},
  );
  rerender(nextItems);
  return result.current;
}

test('a new ranking does not move the locked items', () => {
  expect(updateLockedOrder([...firstPage].reverse()).items).toEqual(firstPage);
});

test('the next page is appended, and is not reported as new', () => {
  const items = [...firstPage, createArticle()];

  expect(updateLockedOrder(items)).toEqual({items, hasNewItems: false});
});

test('a new leading cluster is reported', () => {
  expect(updateLockedOrder([createArticle(), ...firstPage]).hasNewItems).toBe(
    true,
  );
});
