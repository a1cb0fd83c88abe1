import {View} from 'react-native';
import {Flag} from 'components/Flag';
import {Text} from 'components/Text';
import type {DrawRound, Match, MatchSide} from 'data/api/generated/client';
import {formatSideName} from 'features/matches/labels';
import {SideFlags} from 'features/matches/Scoreboard/SideName';
import {translate} from 'i18n';
import {styles} from './styles';
import {useWinner} from './useWinner';

interface EmptyCellProps {
  rounds: DrawRound[];
  roundIndex: number;
  slotIndex: number;
}

function SideLine({side}: {side: MatchSide | null}) {
  return (
    <View style={styles.sideLine}>
      {side ? <SideFlags players={side.players} /> : <Flag country={null} />}
      <Text
        variant={side ? 'subheading' : 'bodySmall'}
        color={side ? 'text' : 'mutedText'}
        numberOfLines={1}
        style={styles.sideName}
        isCompact>
        {side
          ? formatSideName(side, 'surname')
          : translate('topicDetail.draw.undecided')}
      </Text>
    </View>
  );
}

function WinnerLine({match}: {match: Match}) {
  const winner = useWinner(match);
  return <SideLine side={winner} />;
}

/** A slot without a match. It names the players who have already reached it. */
export function EmptyCell({rounds, roundIndex, slotIndex}: EmptyCellProps) {
  const nextMatch = rounds[roundIndex + 1]?.slots[Math.floor(slotIndex / 2)];

  // The next match is set, so this slot was a bye or its result was never stored.
  if (nextMatch) {
    return (
      <View style={[styles.cell, styles.emptyCell]}>
        <Text variant="bodySmall" color="mutedText" isCompact>
          {translate('topicDetail.draw.unlisted')}
        </Text>
      </View>
    );
  }
  return (
    <View accessible style={[styles.cell, styles.emptyCell]}>
      {[slotIndex * 2, slotIndex * 2 + 1].map(previousIndex => {
        const match = rounds[roundIndex - 1]?.slots[previousIndex];
        return match ? (
          <WinnerLine key={previousIndex} match={match} />
        ) : (
          <SideLine key={previousIndex} side={null} />
        );
      })}
    </View>
  );
}
