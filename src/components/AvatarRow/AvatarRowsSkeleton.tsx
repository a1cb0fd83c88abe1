import {View} from 'react-native';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {radii} from 'theme';
import {ROW_AVATAR_SIZE, styles} from './styles';

export function AvatarRowsSkeleton({rowCount = 8}: {rowCount?: number}) {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.content}>
            <SkeletonBlock
              width={ROW_AVATAR_SIZE}
              height={ROW_AVATAR_SIZE}
              borderRadius={radii.full}
            />
            <View style={styles.skeletonTexts}>
              <SkeletonBlock width="75%" height={14} />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </View>
          <SkeletonBlock width={96} height={36} borderRadius={radii.full} />
        </View>
      ))}
    </Skeleton>
  );
}
