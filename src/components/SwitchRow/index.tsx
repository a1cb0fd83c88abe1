import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MenuRow, type MenuRowProps} from 'components/MenuRow';
import {styles, ACTIVE_THUMB_OFFSET} from './styles';

const ANIMATION_DURATION_MS = 150;

interface SwitchRowProps extends Pick<
  MenuRowProps,
  'icon' | 'label' | 'description' | 'disabled' | 'isLoading'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

function SwitchIndicator({value}: {value: boolean}) {
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(value ? ACTIVE_THUMB_OFFSET : 0, {
      duration: ANIMATION_DURATION_MS,
    });
    return {transform: [{translateX}]};
  }, [value]);

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, value && styles.activeThumb, thumbStyle]}
      />
    </View>
  );
}

/** A setting that is on or off. The whole row is the control, which a native switch is too small to be. */
export function SwitchRow({value, onValueChange, ...props}: SwitchRowProps) {
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator value={value} />}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}
