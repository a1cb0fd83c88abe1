import {useNavigation} from '@react-navigation/native';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

export function DigestFooter() {
  const navigation = useNavigation();
  return (
    <EmptyState
      isSuccess
      icon="check-bold"
      title={translate('digest.end.title')}
      message={translate('digest.end.message')}
      action={{
        label: translate('digest.end.action'),
        onPress: navigation.goBack,
      }}
    />
  );
}
