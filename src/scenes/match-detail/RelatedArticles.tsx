import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import type {MatchDetail} from 'data/api/generated/client';
import {ArticleRows} from 'features/articles/ArticleRows';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {translate} from 'i18n';
import {styles} from './styles';

export function RelatedArticles({detail}: {detail: MatchDetail}) {
  const navigation = useNavigation();
  const articles = useUnblockedItems(detail.relatedArticles);
  const {name, topicId} = detail.match.tournament;
  return (
    <>
      <View style={styles.section}>
        <SectionHeader title={translate('scores.detail.relatedStories')} />
        {articles.length === 0 && (
          <View style={styles.noArticles}>
            <Text variant="bodySmall" color="mutedText">
              {translate('scores.detail.noStories')}
            </Text>
            <TextButton
              label={translate('scores.detail.moreNews', {name})}
              onPress={() => navigation.navigate('TopicDetail', {topicId})}
            />
          </View>
        )}
      </View>
      <ArticleRows items={articles} />
    </>
  );
}
