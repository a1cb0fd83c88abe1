import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

// A row's padding, icon and gap, so that a divider starts under the label.
const DIVIDER_INSET = spacing.lg + 24 + spacing.md;

export const styles = StyleSheet.create({
  divider: {marginLeft: DIVIDER_INSET},
});
