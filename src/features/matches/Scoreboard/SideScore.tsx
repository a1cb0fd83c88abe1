import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Match} from 'data/api/generated/client';
import {getOpponent, type PlayingSide} from '../matchRules';
import {ChangeHighlight} from './ChangeHighlight';
import type {SetColumn} from './columns';
import {styles} from './styles';

interface SideScoreProps {
  match: Match;
  side: PlayingSide;
  columns: SetColumn[];
  /** Game points are red only while they are current. */
  isLive: boolean;
}

export function SideScore({match, side, columns, isLive}: SideScoreProps) {
  return (
    <>
      <View style={styles.marker}>
        {match.server === side && <View style={styles.serverDot} />}
        {match.winner === side && (
          <Icon name="check" size={16} color="success" />
        )}
      </View>
      {match.sets.map((set, index) => {
        const isLost = match.setWinners[index] === getOpponent(side);
        return (
          <View key={index} style={styles.set}>
            <View style={{width: columns[index]?.gamesWidth}}>
              <ChangeHighlight
                matchId={match.id}
                value={set[side]}
                style={styles.gamesHighlight}
              />
              <Text
                variant="subheading"
                style={[styles.digits, isLost && styles.lost]}
                isCompact>
                {set[side]}
              </Text>
            </View>
            <Text
              variant="tabLabel"
              style={[styles.tiebreak, {width: columns[index]?.gapWidth}]}
              isCompact>
              {isLost ? set.tiebreak : null}
            </Text>
          </View>
        );
      })}
      {match.gamePoints && (
        <View style={[styles.gamePoints, isLive && styles.liveGamePoints]}>
          <ChangeHighlight matchId={match.id} value={match.gamePoints[side]} />
          <Text variant="label" style={styles.digits} isCompact>
            {match.gamePoints[side]}
          </Text>
        </View>
      )}
    </>
  );
}
