import {StyleSheet} from 'react-native';

export const MATCH_ROW_PADDING = {paddingHorizontal: 14, paddingVertical: 9};

export const styles = StyleSheet.create({
  row: MATCH_ROW_PADDING,
});
