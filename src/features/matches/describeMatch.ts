import type {Match} from 'data/api/generated/client';
import {translate} from 'i18n';
import {formatRound, formatSideName} from './labels';
import {getMatchSide, getOpponent, type PlayingSide} from './matchRules';

function formatSets(match: Match, firstSide: PlayingSide): string[] {
  return match.sets.map(set => {
    const games = `${set[firstSide]}–${set[getOpponent(firstSide)]}`;
    return set.tiebreak === null ? games : `${games} (${set.tiebreak})`;
  });
}

function formatSurname(match: Match, side: PlayingSide): string {
  return formatSideName(getMatchSide(match, side), 'surname');
}

/** "Break point for Sinner". */
export function describePointLabel(match: Match): string | null {
  const {pointLabel} = match;
  return pointLabel && pointLabel.side !== 'none'
    ? translate('scores.description.pointLabel', {
        label: translate(`scores.pointLabels.${pointLabel.type}`),
        name: formatSurname(match, pointLabel.side),
      })
    : null;
}

function describeCurrentGame(match: Match): (string | false | null)[] {
  const {gamePoints, server} = match;
  return [
    gamePoints &&
      translate('scores.description.game', {
        points: `${gamePoints.a}–${gamePoints.b}`,
      }),
    server !== 'none' &&
      translate('scores.description.serving', {
        name: formatSurname(match, server),
      }),
    describePointLabel(match),
  ];
}

/** One sentence. A result reads from the winner's side. */
export function describeMatch(match: Match, statusText: string): string {
  const firstSide = match.winner === 'b' ? 'b' : 'a';
  const players = translate(
    `scores.description.${match.winner === 'none' ? 'pairing' : 'result'}`,
    {
      first: formatSideName(getMatchSide(match, firstSide), 'full'),
      second: formatSideName(
        getMatchSide(match, getOpponent(firstSide)),
        'full',
      ),
    },
  );
  return [
    players,
    ...formatSets(match, firstSide),
    ...describeCurrentGame(match),
    statusText,
    match.statusNote,
    `${match.tournament.name} ${formatRound(match.round)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
