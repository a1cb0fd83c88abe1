import {useMemo} from 'react';
import {useStore} from 'react-redux';
import type {Article} from 'data/api/generated/client';
import {findLocalArticles} from 'data/redux/articleCache/selectors';
import type {RootState} from 'data/redux/types';

/**
 * Returns the articles on the phone whose `field` equals `id`. They are read once, so that an
 * open article stays on screen after it is unsaved or evicted.
 */
export function useLocalArticles(
  field: 'id' | 'clusterId',
  id: string,
): Article[] {
  const store = useStore<RootState>();
  return useMemo(
    () => findLocalArticles(store.getState(), article => article[field] === id),
    [field, id, store],
  );
}
