import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {DrawRound} from 'data/api/generated/client';
import {MatchCell} from 'features/matches/MatchCell';
import type {SlotLayout} from './bracketLayout';
import {EmptyCell} from './EmptyCell';
import {styles} from './styles';

interface BracketSlotProps extends SlotLayout {
  rounds: DrawRound[];
  roundIndex: number;
  /** Whether the two slots that lead to this one are beside it, to be joined by a connector. */
  hasPairConnector: boolean;
}

export const BracketSlot = memo(function BracketSlotContent({
  top,
  height,
  cellHeight,
  hasPairConnector,
  ...position
}: BracketSlotProps) {
  const {rounds, roundIndex, slotIndex} = position;
  const match = rounds[roundIndex]?.slots[slotIndex];
  const isLaterRound = roundIndex > 0;
  const frameStyle = useAnimatedStyle(
    () => ({top: withTiming(top), height: withTiming(height)}),
    [height, top],
  );

  return (
    <Animated.View style={[styles.slot, frameStyle]}>
      {hasPairConnector && <View style={styles.pairConnector} />}
      {isLaterRound && (
        <View
          style={[styles.connector, hasPairConnector && styles.shortConnector]}
        />
      )}
      {/* With large text, a cell grows into the gap around it. */}
      <View style={{minHeight: cellHeight}}>
        {match ? (
          <MatchCell
            match={match}
            isLaterRound={isLaterRound}
            style={styles.cell}
          />
        ) : (
          <EmptyCell {...position} />
        )}
      </View>
    </Animated.View>
  );
});
