import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  mark: {width: 46, height: 28, alignItems: 'center', justifyContent: 'center'},
});
