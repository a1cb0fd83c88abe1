import {StyleSheet} from 'react-native';
import {colors} from 'theme';

export const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: colors.skeleton},
});
