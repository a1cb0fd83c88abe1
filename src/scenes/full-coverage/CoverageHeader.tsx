import {View} from 'react-native';
import {Text} from 'components/Text';
import {useServerTime} from 'data/redux/device/useServerTime';
import {ArticlePicture} from 'features/articles/ArticlePicture';
import {CoverageBadge} from 'features/articles/CoverageBadge';
import {translate} from 'i18n';
import {formatTimeAgo} from 'utils/dates';
import {joinDetails} from 'utils/text';
import type {Coverage} from './buildCoverage';
import {styles} from './styles';

export function CoverageHeader({coverage}: {coverage: Coverage}) {
  const now = useServerTime();
  const {leadArticle, groups, articleCount, firstPublishedAt} = coverage;

  return (
    <View style={styles.header}>
      <ArticlePicture item={leadArticle} style={styles.picture} />
      <Text role="heading" variant="headline">
        {leadArticle.title}
      </Text>
      <View style={styles.summary}>
        <CoverageBadge
          label={translate('news.sourceCount', {count: groups.length})}
        />
        <Text variant="caption" color="mutedText" style={styles.text}>
          {joinDetails([
            translate('news.articleCount', {count: articleCount}),
            translate('news.coverage.firstReported', {
              time: formatTimeAgo(firstPublishedAt, now),
            }),
          ])}
        </Text>
      </View>
    </View>
  );
}
