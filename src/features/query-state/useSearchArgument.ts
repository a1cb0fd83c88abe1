import {skipToken, type SkipToken} from '@reduxjs/toolkit/query';
import {useDebouncedValue} from 'utils/useDebouncedValue';

/** Returns the argument of a query that runs as the user types. Blank input skips it at once. */
export function useSearchArgument(input: string): {q: string} | SkipToken {
  const text = input.trim();
  const debouncedText = useDebouncedValue(text);
  return text && debouncedText ? {q: debouncedText} : skipToken;
}
