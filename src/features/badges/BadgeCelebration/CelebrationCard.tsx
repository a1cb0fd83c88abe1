import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Badge} from 'data/api/generated/client';
import {translate} from 'i18n';
import {BadgeIcon} from '../BadgeIcon';
import {styles} from './styles';
import {CELEBRATION_DURATION_MS} from './useNewBadge';

const FADE_DURATION_MS = 250;
const SLIDE_DISTANCE = 32;
const ENTRANCE_SPRING = {duration: 700, dampingRatio: 0.5};

export function CelebrationCard({badge}: {badge: Badge}) {
  const entranceProgress = useSharedValue(0);
  const opacity = useSharedValue(1);
  const cardStyle = useAnimatedStyle(
    () => ({
      opacity: opacity.get(),
      transform: [{translateY: (entranceProgress.get() - 1) * SLIDE_DISTANCE}],
    }),
    [entranceProgress, opacity],
  );
  const iconStyle = useAnimatedStyle(
    () => ({transform: [{scale: entranceProgress.get()}]}),
    [entranceProgress],
  );

  useEffect(() => {
    entranceProgress.set(withSpring(1, ENTRANCE_SPRING));
    opacity.set(
      withDelay(
        CELEBRATION_DURATION_MS - FADE_DURATION_MS,
        withTiming(0, {duration: FADE_DURATION_MS}),
        // Reduced motion would skip the delay and hide the card at once.
        ReduceMotion.Never,
      ),
    );
  }, [entranceProgress, opacity]);

  return (
    <Animated.View
      role="status"
      aria-label={translate('profile.badges.announcement', {name: badge.name})}
      style={[styles.card, cardStyle]}>
      <Animated.View style={iconStyle}>
        <BadgeIcon badge={badge} size={42} />
      </Animated.View>
      <View>
        <Text variant="overline" color="highlight" isCompact>
          {translate('profile.badges.celebration')}
        </Text>
        <Text variant="heading" isCompact>
          {badge.name}
        </Text>
      </View>
      <Animated.View style={iconStyle}>
        <Icon name="creation" size={22} color="highlight" />
      </Animated.View>
    </Animated.View>
  );
}
