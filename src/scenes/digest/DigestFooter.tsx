import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

export function DigestFooter() {
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <View style={styles.checkCircle}>
        <Icon name="check-bold" size={44} color="success" />
      </View>
      <Text role="heading" variant="title" style={styles.footerText}>
        {translate('digest.end.title')}
      </Text>
      <Text color="mutedText" style={styles.footerText}>
        {translate('digest.end.message')}
      </Text>
      <Button
        label={translate('digest.end.action')}
        style={styles.action}
        onPress={navigation.goBack}
      />
    </View>
  );
}
