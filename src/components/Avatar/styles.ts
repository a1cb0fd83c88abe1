import {StyleSheet} from 'react-native';
import {radii} from 'theme';

export const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
