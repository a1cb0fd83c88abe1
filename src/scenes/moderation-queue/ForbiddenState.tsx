import {useNavigation} from '@react-navigation/native';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

export function ForbiddenState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-lock-outline"
      title={translate('moderation.forbidden.title')}
      message={translate('moderation.forbidden.message')}
      action={{label: translate('common.goBack'), onPress: navigation.goBack}}
    />
  );
}
