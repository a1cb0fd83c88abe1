import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {CELL_HEIGHT} from './bracketLayout';
import {styles} from './styles';

const CELL_COUNT = 6;

export function DrawSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={14} width="32%" />
      {Array.from({length: CELL_COUNT}, (_, index) => (
        <SkeletonBlock
          key={index}
          height={CELL_HEIGHT}
          width="80%"
          borderRadius={radii.control}
        />
      ))}
    </Skeleton>
  );
}
