import {View} from 'react-native';
import {styles} from './styles';

/** A gold bar filled to `ratio`, from 0 to 1. It is decorative: text beside it gives the numbers. */
export function ProgressBar({ratio}: {ratio: number}) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${ratio * 100}%`}]} />
    </View>
  );
}
