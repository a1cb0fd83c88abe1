import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  fill: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none'},
});
