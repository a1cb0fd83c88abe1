import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {ArticleRowSkeleton} from 'features/articles/ArticleRowSkeleton';
import {radii} from 'theme';
import {AVATAR_SIZE} from './MatchHero/styles';
import {styles} from './styles';

function PlayerSkeleton() {
  return (
    <View style={styles.skeletonPlayer}>
      <SkeletonBlock
        width={AVATAR_SIZE}
        height={AVATAR_SIZE}
        borderRadius={radii.full}
      />
      <SkeletonBlock width={96} height={14} />
      <SkeletonBlock width={56} height={10} />
    </View>
  );
}

function CardSkeleton() {
  return (
    <View style={styles.skeletonCard}>
      <SkeletonBlock height={100} borderRadius={radii.card} />
    </View>
  );
}

/** Without `hasHero`, it covers only the part below the score. */
export function MatchDetailSkeleton({hasHero}: {hasHero?: boolean}) {
  return (
    <Skeleton>
      {hasHero && (
        <>
          <View style={styles.skeletonHero}>
            <PlayerSkeleton />
            <SkeletonBlock width={88} height={44} />
            <PlayerSkeleton />
          </View>
          <CardSkeleton />
        </>
      )}
      <CardSkeleton />
      <ArticleRowSkeleton count={3} />
    </Skeleton>
  );
}
