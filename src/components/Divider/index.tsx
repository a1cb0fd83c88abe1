import {View} from 'react-native';
import {styles} from './styles';

export function Divider() {
  return <View style={styles.divider} />;
}
