import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from 'theme';

export const styles = StyleSheet.create({
  header: {marginHorizontal: SCREEN_MARGIN},
});
