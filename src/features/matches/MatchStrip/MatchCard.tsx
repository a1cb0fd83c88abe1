import {memo} from 'react';
import {Card} from 'components/Card';
import type {Match} from 'data/api/generated/client';
import {joinDetails} from 'utils/text';
import {formatShortRound} from '../labels';
import {MatchCaption} from '../MatchCaption';
import {MatchTouchable} from '../MatchTouchable';
import {Scoreboard} from '../Scoreboard';
import {isDense} from '../Scoreboard/columns';
import {useMatchDisplay} from '../useMatchDisplay';
import {styles} from './styles';

export const MatchCard = memo(function MatchCardContent({
  match,
}: {
  match: Match;
}) {
  const display = useMatchDisplay(match);
  const isWide = isDense(display.match) || match.sideA.players.length > 1;
  return (
    <Card
      hasGlow={display.status === 'live'}
      style={[styles.card, isWide && styles.wideCard]}>
      <MatchTouchable display={display} style={styles.cardContent}>
        <MatchCaption
          display={display}
          text={joinDetails([
            match.tournament.name,
            formatShortRound(match.round),
          ])}
        />
        <Scoreboard display={display} nameStyle="surname" nameLineCount={1} />
      </MatchTouchable>
    </Card>
  );
});
