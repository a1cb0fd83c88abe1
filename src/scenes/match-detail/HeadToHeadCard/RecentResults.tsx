import {View} from 'react-native';
import {Text} from 'components/Text';
import type {RecentResult} from 'data/api/generated/client';
import {translate} from 'i18n';
import {styles} from './styles';

interface RecentResultsProps {
  name: string;
  results: RecentResult[];
  isAlignedToEnd?: boolean;
}

function describeResult({isWin, opponentName}: RecentResult): string {
  return translate(
    isWin ? 'scores.detail.winLabel' : 'scores.detail.lossLabel',
    {
      name: opponentName,
    },
  );
}

export function RecentResults({
  name,
  results,
  isAlignedToEnd,
}: RecentResultsProps) {
  const emptyText = translate('scores.detail.noResults');
  return (
    <View
      accessible
      role="img"
      aria-label={translate('scores.detail.recentResultsLabel', {
        name,
        results: results.map(describeResult).join(', ') || emptyText,
      })}
      style={[styles.results, isAlignedToEnd && styles.endResults]}>
      {results.length === 0 && (
        <Text variant="caption" color="mutedText" isCompact>
          {emptyText}
        </Text>
      )}
      {results.map(({matchId, isWin}) => (
        <View key={matchId} style={[styles.result, isWin && styles.win]}>
          <Text variant="tabLabel" isCompact>
            {translate(isWin ? 'scores.detail.win' : 'scores.detail.loss')}
          </Text>
        </View>
      ))}
    </View>
  );
}
