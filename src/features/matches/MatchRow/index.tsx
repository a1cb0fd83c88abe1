import {memo} from 'react';
import type {Match} from 'data/api/generated/client';
import {useAppSelector} from 'data/redux/hooks';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import {joinDetails} from 'utils/text';
import {formatRound, formatShortEventType, formatShortRound} from '../labels';
import {MaskedPairing} from '../MaskedPairing';
import {MatchCaption} from '../MatchCaption';
import {hasAnyPlayer} from '../matchRules';
import {MatchTouchable} from '../MatchTouchable';
import {Scoreboard} from '../Scoreboard';
import {useMatchDisplay, type MatchDisplay} from '../useMatchDisplay';
import {useSpoilerMask} from '../useSpoilerMask';
import {styles} from './styles';

interface MatchRowProps {
  match: Match;
  /** For a list that is not grouped by tournament. */
  hasTournamentName?: boolean;
  /** The players would reveal a result in the same view, so spoiler-free mode masks them too. */
  isLaterRound?: boolean;
}

function formatCaption(
  {match, status, statusDetail}: MatchDisplay,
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
    status !== 'delayed' && formatRound(match.round),
    !statusDetail && !match.pointLabel && match.court,
  ]);
}

/** A padded score row, for use inside a `Card`. Its list calls `useLiveMatches`. */
export const MatchRow = memo(function MatchRowContent({
  match,
  hasTournamentName = false,
  isLaterRound,
}: MatchRowProps) {
  const display = useMatchDisplay(match);
  const {isMasked} = useSpoilerMask(match.id);
  const isFollowed = useAppSelector(state =>
    hasAnyPlayer(display.match, selectFollowedTopicIds(state)),
  );
  const caption = formatCaption(display, hasTournamentName);

  if (isMasked && isLaterRound) {
    return (
      <MaskedPairing match={match} style={styles.row}>
        <MatchCaption
          display={display}
          text={joinDetails([display.startClockTime, caption])}
        />
      </MaskedPairing>
    );
  }
  return (
    <MatchTouchable display={display} style={styles.row}>
      <MatchCaption display={display} text={caption} isFollowed={isFollowed} />
      <Scoreboard display={display} nameStyle="initial" />
    </MatchTouchable>
  );
});
