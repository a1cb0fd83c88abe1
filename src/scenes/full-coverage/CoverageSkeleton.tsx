import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {PICTURE, styles} from './styles';

const GROUP = {height: 124, borderRadius: radii.card};

export function CoverageSkeleton() {
  return (
    <Skeleton style={[styles.content, styles.header]}>
      <SkeletonBlock {...PICTURE} />
      <SkeletonBlock height={22} />
      <SkeletonBlock height={22} width="75%" />
      <SkeletonBlock height={20} width="55%" />
      <SkeletonBlock {...GROUP} />
      <SkeletonBlock {...GROUP} />
      <SkeletonBlock {...GROUP} />
    </Skeleton>
  );
}
