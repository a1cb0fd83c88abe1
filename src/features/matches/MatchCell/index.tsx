import {memo} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Card} from 'components/Card';
import type {Match} from 'data/api/generated/client';
import {MaskedPairing} from '../MaskedPairing';
import {MatchCaption} from '../MatchCaption';
import {MatchTouchable} from '../MatchTouchable';
import {Scoreboard} from '../Scoreboard';
import {useMatchDisplay} from '../useMatchDisplay';
import {useSpoilerMask} from '../useSpoilerMask';
import {styles} from './styles';

interface MatchCellProps {
  match: Match;
  /** The players of a later round are earlier winners, so spoiler-free mode masks them too. */
  isLaterRound?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The compact scoreboard of a draw. Its content is centred in any height that `style` sets. */
export const MatchCell = memo(function MatchCellContent({
  match,
  isLaterRound,
  style,
}: MatchCellProps) {
  const display = useMatchDisplay(match);
  const {isMasked} = useSpoilerMask(match.id);

  return (
    <Card hasGlow={display.status === 'live'} style={[styles.card, style]}>
      {isMasked && isLaterRound ? (
        <MaskedPairing match={match} style={styles.content} />
      ) : (
        <MatchTouchable display={display} style={styles.content}>
          {display.status !== 'finished' && (
            <MatchCaption
              display={display}
              text={display.match.statusNote ?? ''}
            />
          )}
          <Scoreboard display={display} nameStyle="surname" nameLineCount={1} />
        </MatchTouchable>
      )}
    </Card>
  );
});
