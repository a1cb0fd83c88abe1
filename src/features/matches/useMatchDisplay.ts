import type {Match, MatchStatus} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectLatestMatch} from 'data/redux/matches/slice';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {translate} from 'i18n';
import {formatClockTime, formatTimeAgo} from 'utils/dates';
import {describeMatch} from './describeMatch';
import {formatStartDay, formatStartTime} from './labels';
import {getDelayDeadline, hasResult} from './matchRules';
import {maskMatch} from './spoilerRules';
import {useIsMatchDelayed} from './useIsMatchDelayed';
import {useSpoilerMask} from './useSpoilerMask';

export interface MatchDisplay {
  /** The newest version. While `isScoreMasked`, it holds no score that a view could leak. */
  match: Match;
  isScoreMasked: boolean;
  status: MatchStatus | 'delayed';
  /** The status as a word, or the day of a scheduled match. */
  statusText: string;
  /** The age of delayed data, the operator's note, or the day of a result. */
  statusDetail: string | null;
  /** The local time of a scheduled match, unless only its date is known. */
  startClockTime: string | null;
  /** Everything above as one sentence, for screen readers and for sharing. */
  description: string;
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
  const isScheduled = status === 'scheduled';
  const startDay = formatStartDay(match, now, timeFormat.timeZone);
  const statusText = isScheduled
    ? startDay
    : translate(`scores.statuses.${status}`);

  function getStatusDetail(): string | null {
    if (isDelayed) {
      // `now` advances once a minute, so it can lag behind the deadline.
      const time = Math.max(now, getDelayDeadline(match));
      return translate('scores.updated', {
        timeAgo: formatTimeAgo(match.updatedAt, time),
      });
    }
    return match.statusNote ?? (hasResult(match) ? startDay : null);
  }

  return {
    match,
    isScoreMasked,
    status,
    statusText,
    statusDetail: getStatusDetail(),
    startClockTime:
      isScheduled && match.startTimeType !== 'date_only'
        ? formatClockTime(match.startTime, timeFormat)
        : null,
    description: describeMatch(
      match,
      isScheduled ? formatStartTime(match, now, timeFormat) : statusText,
    ),
  };
}
