import {StyleSheet} from 'react-native';
import {radii} from 'theme';

export const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
