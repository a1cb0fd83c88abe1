import type {Match} from 'data/api/generated/client';
import {describePointLabel} from 'features/matches/describeMatch';
import {formatStartDay} from 'features/matches/labels';
import {PLAYING_SIDES} from 'features/matches/matchRules';
import type {MatchDisplay} from 'features/matches/useMatchDisplay';
import {translate} from 'i18n';
import {formatClockTime, type TimeFormat} from 'utils/dates';

const SET_NAMES = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

/** The three lines between the players. */
export interface MatchSummary {
  statusText: string;
  /** The sets won, the start time, or "vs". */
  headline: string;
  isScore: boolean;
  note: string | null;
}

function describeCurrentSet({sets}: Match): string | null {
  const setName = SET_NAMES[sets.length - 1];
  return setName ? translate(`scores.detail.setNames.${setName}`) : null;
}

export function summarizeMatch(
  {match, status, statusText, statusDetail}: MatchDisplay,
  now: number,
  format: TimeFormat,
): MatchSummary {
  const versus = translate('scores.detail.versus');
  if (status === 'scheduled') {
    const hasTime = match.startTimeType !== 'date_only';
    return {
      statusText: formatStartDay(match, now, format.timeZone),
      headline: hasTime ? formatClockTime(match.startTime, format) : versus,
      isScore: false,
      note:
        statusDetail ??
        translate(`scores.detail.startNotes.${match.startTimeType}`),
    };
  }
  const isScore = match.sets.length > 0;
  const wonSetCounts = PLAYING_SIDES.map(
    side => match.setWinners.filter(winner => winner === side).length,
  );
  return {
    statusText,
    headline: isScore ? wonSetCounts.join(' – ') : versus,
    isScore,
    note:
      statusDetail ?? describePointLabel(match) ?? describeCurrentSet(match),
  };
}
