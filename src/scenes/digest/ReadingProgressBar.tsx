import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {translate} from 'i18n';
import {styles} from './styles';

export function ReadingProgressBar({percent}: {percent: number}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('digest.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={[styles.track, styles.readTrack, {flexGrow: percent}]} />
      <Icon name="tennis-ball" size={16} color="success" />
      <View style={[styles.track, {flexGrow: 100 - percent}]} />
    </View>
  );
}
