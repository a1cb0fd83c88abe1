import {useState} from 'react';
import {markDigestRead, selectDigestLastReadAt} from 'data/redux/digest/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useDigest} from 'features/digest/useDigest';
import {useLiveMatches} from 'features/matches/useLiveMatches';
import {useReadingProgress} from './useReadingProgress';

export function useDigestViewModel() {
  const dispatch = useAppDispatch();
  // Fixed when the scene opens, so that reaching the end does not replace the content.
  const [since] = useState(useAppSelector(selectDigestLastReadAt));
  const {digest, query} = useDigest(since);

  // A match that starts updates its own row. A refetch would move the content being read.
  useLiveMatches(digest?.upcomingMatches, () => {});

  const progress = useReadingProgress(() => {
    if (digest) {
      dispatch(markDigestRead(digest.generatedAt));
    }
  });

  return {digest, query, ...progress};
}
