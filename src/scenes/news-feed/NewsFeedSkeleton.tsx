import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {ArticleRowSkeleton} from 'features/articles/ArticleRowSkeleton';
import {radii} from 'theme';
import {LEAD_CARD_HEIGHT, styles} from './styles';

export function NewsFeedSkeleton() {
  return (
    <Skeleton>
      <View style={styles.leadCard}>
        <SkeletonBlock height={LEAD_CARD_HEIGHT} borderRadius={radii.card} />
      </View>
      <ArticleRowSkeleton count={4} />
    </Skeleton>
  );
}
