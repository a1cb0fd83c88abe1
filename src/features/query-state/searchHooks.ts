import {skipToken, type SkipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useDebouncedValue} from 'utils/useDebouncedValue';

/** Returns the argument of a query that runs as the user types. Blank input skips it at once. */
export function useSearchArgument(input: string): {q: string} | SkipToken {
  const text = input.trim();
  const debouncedText = useDebouncedValue(text);
  return text && debouncedText ? {q: debouncedText} : skipToken;
}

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
