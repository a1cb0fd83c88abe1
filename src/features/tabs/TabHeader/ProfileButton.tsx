import {useNavigation} from '@react-navigation/native';
import {Avatar} from 'components/Avatar';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';
import {styles} from './styles';

export function ProfileButton() {
  const navigation = useNavigation();
  const member = useAppSelector(selectCurrentMember);
  return (
    <Touchable
      aria-label={translate('common.profile')}
      style={styles.profileButton}
      onPress={() => navigation.navigate('Profile')}>
      {member ? (
        <Avatar
          name={member.displayName}
          imageUrl={member.avatarUrl}
          size={32}
        />
      ) : (
        <Icon name="account-circle" size={34} color="mutedText" />
      )}
    </Touchable>
  );
}
