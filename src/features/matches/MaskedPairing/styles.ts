import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  scoreboard: {flexDirection: 'row', alignItems: 'center'},
  placeholders: {flex: 1},
});
