import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {TOAST_DURATION_MS, type ToastContent} from 'utils/toast';
import {styles} from './styles';

interface ToastCardProps {
  content: ToastContent;
  onHide: () => void;
}

function CountdownBar() {
  const scaleX = useSharedValue(1);
  const barStyle = useAnimatedStyle(
    () => ({transform: [{scaleX: scaleX.get()}]}),
    [scaleX],
  );

  useEffect(() => {
    scaleX.set(
      withTiming(0, {duration: TOAST_DURATION_MS, easing: Easing.linear}),
    );
  }, [scaleX]);

  return <Animated.View style={[styles.countdownBar, barStyle]} />;
}

export function ToastCard({
  content: {message, action},
  onHide,
}: ToastCardProps) {
  function handleActionPress() {
    onHide();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.card}>
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <>
          <TextButton
            label={action.label}
            color="highlight"
            onPress={handleActionPress}
          />
          <CountdownBar />
        </>
      )}
    </View>
  );
}
