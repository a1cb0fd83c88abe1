import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  badge: {paddingHorizontal: spacing.md, paddingVertical: 3},
});
