import {View} from 'react-native';
import {artwork} from 'assets';
import {Gradient} from 'components/Gradient';
import {Picture} from 'components/Picture';
import {styles} from './styles';

export function Background() {
  return (
    <>
      <Picture artwork={artwork.hard.stadium} style={styles.artwork}>
        <Gradient name="footerScrim" direction="vertical" />
      </Picture>
      <View style={styles.glow}>
        <Gradient name="glow" direction="fromTopRight" />
      </View>
    </>
  );
}
