import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {borderRadius: radii.control},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
