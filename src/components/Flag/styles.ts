import {StyleSheet} from 'react-native';
import {colors} from 'theme';

export const styles = StyleSheet.create({
  flag: {overflow: 'hidden', borderRadius: 3, backgroundColor: colors.control},
});
