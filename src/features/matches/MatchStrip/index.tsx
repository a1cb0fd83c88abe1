import {useNavigation} from '@react-navigation/native';
import {ScrollView} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {MatchRowSkeleton} from '../MatchRowSkeleton';
import {ReconnectingBanner} from '../ReconnectingBanner';
import {MatchCard} from './MatchCard';
import {styles} from './styles';
import {useFeaturedMatches} from './useFeaturedMatches';

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <MatchRowSkeleton />
    </Card>
  );
}

/** Home's live and next matches. It includes the screen margin, and is absent without matches. */
export function MatchStrip() {
  const navigation = useNavigation();
  const matches = useFeaturedMatches();

  if (!matches) {
    return (
      <Skeleton style={styles.content}>
        <CardSkeleton />
        <CardSkeleton />
      </Skeleton>
    );
  }
  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <ReconnectingBanner />
      <ScrollView
        horizontal
        role="group"
        aria-label={translate('scores.strip.label')}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}>
        {matches.map(match => (
          <MatchCard key={match.id} match={match} />
        ))}
        <Card>
          <Touchable
            onPress={() => navigation.navigate('Tabs', {screen: 'Scores'})}
            style={styles.seeAll}>
            <Icon name="scoreboard-outline" color="primaryText" />
            <Text variant="label">{translate('scores.strip.seeAll')}</Text>
          </Touchable>
        </Card>
      </ScrollView>
    </>
  );
}
