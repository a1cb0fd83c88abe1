import moment from 'moment';
import type {Poll} from 'data/api/generated/client';
import {formatNumber, translate} from 'i18n';
import {joinDetails} from 'utils/text';

const TIME_UNITS = ['days', 'hours'] as const;

/** A poll can close while it is on screen or in the cache, so `closesAt` is compared with `now`. */
export function isPollClosed(poll: Poll, now: number): boolean {
  return poll.isClosed || now >= Date.parse(poll.closesAt);
}

function formatTimeLeft({closesAt}: Poll, now: number): string {
  const duration = moment.duration(Date.parse(closesAt) - now);
  const unit =
    TIME_UNITS.find(candidate => duration.as(candidate) >= 1) ?? 'minutes';
  return translate(`community.poll.timeLeft.${unit}`, {
    count: Math.max(1, Math.round(duration.as(unit))),
  });
}

/** "612 votes · 6 days left", or only the votes once the poll has closed. */
export function describePoll(poll: Poll, now: number): string {
  return joinDetails([
    translate('community.poll.voteCount', {
      count: poll.voteCount,
      formattedCount: formatNumber(poll.voteCount),
    }),
    !isPollClosed(poll, now) && formatTimeLeft(poll, now),
  ]);
}
