import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  durations: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
});
