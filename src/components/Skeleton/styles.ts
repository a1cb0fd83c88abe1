import {StyleSheet} from 'react-native';
import {colors} from 'theme';

export const styles = StyleSheet.create({
  skeleton: {flexShrink: 1, overflow: 'hidden'},
  block: {backgroundColor: colors.skeleton},
});
