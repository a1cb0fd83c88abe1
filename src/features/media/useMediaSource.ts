import type {ImageSource} from 'expo-image';
import {useMemo} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectToken} from 'data/redux/session/slice';
import {useDependencies} from 'services/DependenciesContext';
import {buildMediaSource} from './buildMediaSource';

/** Returns the source of an uploaded image, with the bearer header that a restricted one needs. */
export function useMediaSource(url: string): ImageSource {
  const {apiBaseUrl} = useDependencies();
  const token = useAppSelector(selectToken);
  return useMemo(
    () => buildMediaSource(url, apiBaseUrl, token),
    [apiBaseUrl, token, url],
  );
}
