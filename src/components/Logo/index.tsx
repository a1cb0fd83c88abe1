import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {SkewedBox} from 'components/SkewedBox';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

export function Logo() {
  return (
    <View style={styles.logo}>
      <SkewedBox gradient="primary" style={styles.mark}>
        <Icon name="tennis-ball" size={20} color="success" />
      </SkewedBox>
      <Text role="heading" variant="headline" isCompact>
        {translate('common.appName')}
      </Text>
    </View>
  );
}
