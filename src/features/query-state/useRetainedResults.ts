import {useState} from 'react';

interface SearchQuery<Results> {
  currentData?: Results;
  isError: boolean;
  isUninitialized: boolean;
}

/**
 * Keeps the previous results until the next arrive, so that a list does not flicker. Unlike
 * RTK Query's `data`, they do not outlive a failed search or a cleared input.
 */
export function useRetainedResults<Results>(
  query: SearchQuery<Results>,
): Results | undefined {
  const [previousResults, setPreviousResults] = useState<Results>();
  const canRetain = !query.isError && !query.isUninitialized;
  const results =
    query.currentData ?? (canRetain ? previousResults : undefined);
  if (results !== previousResults) {
    setPreviousResults(results);
  }
  return results;
}
