import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  message: {flex: 1},
});
