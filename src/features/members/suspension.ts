import {translate} from 'i18n';
import {
  formatClockTime,
  getLocalTime,
  type TimeFormat,
  type Timestamp,
} from 'utils/dates';

interface SuspensionState {
  suspendedUntil: string | null;
}

/** The server keeps `suspendedUntil` after the suspension has ended. */
export function isSuspended(
  member: SuspensionState,
  now: number,
): member is {suspendedUntil: string} {
  return (
    member.suspendedUntil !== null && now < Date.parse(member.suspendedUntil)
  );
}

/** "Feb 3, 2027 at 19:30". */
export function formatSuspensionEnd(
  time: Timestamp,
  format: TimeFormat,
): string {
  return translate('profile.suspension.dateTime', {
    date: getLocalTime(time, format.timeZone).format(
      translate('common.dateFormats.dateWithYear'),
    ),
    time: formatClockTime(time, format),
  });
}
