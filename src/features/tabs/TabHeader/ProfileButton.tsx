import {useNavigation} from '@react-navigation/native';
import {IconButton} from 'components/IconButton';
import {translate} from 'i18n';

export function ProfileButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="account-circle"
      size={34}
      color="mutedText"
      label={translate('common.profile')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
