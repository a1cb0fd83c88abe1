import {useIsFocused} from '@react-navigation/native';
import type {Digest} from 'data/api/generated/client';
import {selectIsForeground} from 'data/redux/device/slice';
import {useServerTime} from 'data/redux/device/useServerTime';
import {selectDigestLastReadAt} from 'data/redux/digest/slice';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeZone} from 'data/redux/settings/localeSelectors';
import {translate} from 'i18n';
import {formatPeriod, formatSummary} from '../labels';
import {useDigest} from '../useDigest';

function hasItemAfter(digest: Digest, time: string): boolean {
  return [
    ...digest.results.map(match => match.finishedAt ?? match.startTime),
    ...[...digest.articles, ...digest.videos].map(item => item.publishedAt),
  ].some(itemTime => Date.parse(itemTime) > Date.parse(time));
}

export function useDigestSummary(): string {
  const lastReadAt = useAppSelector(selectDigestLastReadAt);
  const timeZone = useAppSelector(selectTimeZone);
  const now = useServerTime();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  // A hidden card sends no request. When it is shown again, it refetches an expired response.
  const {digest} = useDigest(lastReadAt, {skip: !isFocused || !isForeground});

  if (!digest) {
    return translate('digest.summary.generic');
  }
  // A digest covers at least 12 hours, so it can hold only what has been read.
  if (lastReadAt && !hasItemAfter(digest, lastReadAt)) {
    return translate('digest.end.title');
  }
  return formatSummary(digest, formatPeriod(digest.since, now, timeZone));
}
