import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Match} from 'data/api/generated/client';
import {formatSideName} from 'features/matches/labels';
import {translate} from 'i18n';
import {radii} from 'theme';
import {styles} from './styles';
import {useWinner} from './useWinner';

export function ChampionCard({final}: {final: Match}) {
  const winner = useWinner(final);
  if (!winner) {
    return null;
  }
  return (
    <View accessible style={styles.champion}>
      <View style={styles.trophy}>
        <Gradient name="highlight" borderRadius={radii.full} />
        <Icon name="trophy" size={32} color="onHighlight" />
      </View>
      <Text variant="overline" color="highlight">
        {translate('topicDetail.draw.champion', {count: winner.players.length})}
      </Text>
      <Text variant="headline" style={styles.championName}>
        {formatSideName(winner, 'full')}
      </Text>
    </View>
  );
}
