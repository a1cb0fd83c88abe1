import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  flag: {position: 'absolute', right: -spacing.xs, bottom: -2},
});
