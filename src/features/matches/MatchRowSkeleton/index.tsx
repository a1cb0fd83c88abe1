import {View} from 'react-native';
import {SkeletonBlock} from 'components/Skeleton';
import {styles} from './styles';

const NAME_WIDTHS = ['42%', '54%'] as const;

/** Grey bars in place of the flags and names of a scoreboard. */
export function PlayerPlaceholders() {
  return NAME_WIDTHS.map(width => (
    <View key={width} style={styles.line}>
      <SkeletonBlock width={21} height={14} borderRadius={3} />
      <SkeletonBlock width={width} height={14} />
    </View>
  ));
}

/** The shape of one `MatchRow`. Render it inside a `Skeleton`. */
export function MatchRowSkeleton() {
  return (
    <View style={styles.row}>
      <View style={styles.players}>
        <View style={styles.caption}>
          <SkeletonBlock width="70%" height={10} />
        </View>
        <PlayerPlaceholders />
      </View>
      <SkeletonBlock width={64} height={52} />
    </View>
  );
}
