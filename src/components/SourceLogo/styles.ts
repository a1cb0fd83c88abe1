import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  logo: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
});
