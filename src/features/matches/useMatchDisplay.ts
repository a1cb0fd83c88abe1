import type {Match, MatchStatus} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectLatestMatch} from 'data/redux/matches/slice';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {translate} from 'i18n';
import {formatTimeAgo} from 'utils/dates';
import {formatStartDay, formatStartTime} from './labels';
import {getDelayDeadline, hasResult, maskMatch} from './matchRules';
import {useIsMatchDelayed} from './useIsMatchDelayed';
import {useSpoilerMask} from './useSpoilerMask';

export interface MatchDisplay {
  /** The newest version. While `isScoreMasked`, it holds no score that a view could leak. */
  match: Match;
  isScoreMasked: boolean;
  status: MatchStatus | 'delayed';
  /** The status as a word, or the start time of a scheduled match. */
  statusText: string;
  /** The age of delayed data, the operator's note, or the day of a result. */
  statusDetail: string | null;
}

export function useMatchDisplay(listedMatch: Match): MatchDisplay {
  const latestMatch = useAppSelector(state =>
    selectLatestMatch(state, listedMatch),
  );
  const timeFormat = useAppSelector(selectTimeFormat);
  const now = useServerTime();
  const isDelayed = useIsMatchDelayed(latestMatch);
  const {isMasked} = useSpoilerMask(latestMatch.id);

  const isScoreMasked = isMasked && latestMatch.status !== 'scheduled';
  const match = isScoreMasked ? maskMatch(latestMatch) : latestMatch;
  const status = isDelayed ? 'delayed' : match.status;

  function getStatusDetail(): string | null {
    if (isDelayed) {
      // `now` advances once a minute, so it can lag behind the deadline.
      const time = Math.max(now, getDelayDeadline(match));
      return translate('scores.updated', {
        timeAgo: formatTimeAgo(match.updatedAt, time),
      });
    }
    return hasResult(match) && !match.statusNote
      ? formatStartDay(match, now, timeFormat.timeZone)
      : match.statusNote;
  }

  return {
    match,
    isScoreMasked,
    status,
    statusText:
      status === 'scheduled'
        ? formatStartTime(match, now, timeFormat)
        : translate(`scores.statuses.${status}`),
    statusDetail: getStatusDetail(),
  };
}
