import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CelebrationCard} from './CelebrationCard';
import {styles} from './styles';
import {useNewBadge} from './useNewBadge';

/** Announces a newly earned badge over any scene. Touches pass through it. */
export function BadgeCelebration() {
  const badge = useNewBadge();
  const insets = useSafeAreaInsets();
  return badge ? (
    <View style={[styles.overlay, {top: insets.top}]}>
      <CelebrationCard key={badge.id} badge={badge} />
    </View>
  ) : null;
}
