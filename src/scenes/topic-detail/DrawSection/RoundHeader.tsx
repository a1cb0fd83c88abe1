import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {DrawRound} from 'data/api/generated/client';
import {translate} from 'i18n';
import {formatRoundTitle} from './drawRules';
import {styles} from './styles';

interface RoundHeaderProps {
  rounds: DrawRound[];
  roundIndex: number;
  onSelectRound: (roundIndex: number) => void;
}

/** Names the two visible rounds, with buttons that do what a swipe does. */
export function RoundHeader({
  rounds,
  roundIndex,
  onSelectRound,
}: RoundHeaderProps) {
  const titles = rounds.map(({round}) => formatRoundTitle(round));
  const previousTitle = titles[roundIndex - 1];
  const nextTitle = titles[roundIndex + 1];

  return (
    <View style={styles.roundHeader}>
      {previousTitle && (
        <IconButton
          icon="chevron-left"
          size={20}
          color="primaryText"
          label={translate('topicDetail.draw.previousRound', {
            round: previousTitle,
          })}
          style={styles.previousRound}
          onPress={() => onSelectRound(roundIndex - 1)}
        />
      )}
      <Text
        role="heading"
        aria-live="polite"
        variant="overline"
        style={styles.roundTitle}
        isCompact>
        {titles[roundIndex]}
      </Text>
      {nextTitle && (
        <Touchable
          aria-label={translate('topicDetail.draw.nextRound', {
            round: nextTitle,
          })}
          style={styles.nextRound}
          onPress={() => onSelectRound(roundIndex + 1)}>
          <Text variant="overline" color="mutedText" isCompact>
            {nextTitle}
          </Text>
          <Icon name="chevron-right" size={20} color="primaryText" />
        </Touchable>
      )}
    </View>
  );
}
