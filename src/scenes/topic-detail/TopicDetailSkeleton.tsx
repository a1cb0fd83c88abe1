import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {ArticleRowSkeleton} from 'features/articles/ArticleRowSkeleton';
import {radii} from 'theme';
import {styles} from './styles';

export function TopicDetailSkeleton() {
  return (
    <Skeleton>
      <View style={styles.headerSkeleton}>
        <SkeletonBlock height={20} width="28%" />
        <SkeletonBlock height={28} width="64%" />
        <SkeletonBlock height={12} width="44%" />
        <SkeletonBlock height={46} borderRadius={radii.control} />
      </View>
      <ArticleRowSkeleton count={5} />
    </Skeleton>
  );
}
