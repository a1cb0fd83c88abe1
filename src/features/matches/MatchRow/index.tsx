import {memo} from 'react';
import type {Match} from 'data/api/generated/client';
import {useAppSelector} from 'data/redux/hooks';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import {joinDetails} from 'utils/text';
import {formatRound, formatShortEventType, formatShortRound} from '../labels';
import {MatchCaption} from '../MatchCaption';
import {hasFollowedPlayer} from '../matchRules';
import {MatchTouchable} from '../MatchTouchable';
import {Scoreboard} from '../Scoreboard';
import {useMatchDisplay, type MatchDisplay} from '../useMatchDisplay';
import {styles} from './styles';

interface MatchRowProps {
  match: Match;
  /** For a list that is not grouped by tournament. */
  hasTournamentName?: boolean;
}

function formatCaption(
  {match, statusDetail}: MatchDisplay,
  hasTournamentName: boolean,
): string {
  if (hasTournamentName) {
    return joinDetails([
      statusDetail,
      match.tournament.name,
      formatShortRound(match.round),
    ]);
  }
  return joinDetails([
    statusDetail,
    formatShortEventType(match.eventType),
    formatRound(match.round),
    !statusDetail && !match.pointLabel && match.court,
  ]);
}

/** A padded score row, for use inside a `Card`. Its list calls `useLiveMatches`. */
export const MatchRow = memo(function MatchRowContent({
  match,
  hasTournamentName = false,
}: MatchRowProps) {
  const display = useMatchDisplay(match);
  const isFollowed = useAppSelector(state =>
    hasFollowedPlayer(display.match, selectFollowedTopicIds(state)),
  );

  return (
    <MatchTouchable display={display} style={styles.row}>
      <MatchCaption
        display={display}
        text={formatCaption(display, hasTournamentName)}
        isFollowed={isFollowed}
      />
      <Scoreboard display={display} nameStyle="initial" />
    </MatchTouchable>
  );
});
