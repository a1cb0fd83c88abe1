import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  byline: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  name: {flexShrink: 1},
  age: {flexShrink: 0},
});
