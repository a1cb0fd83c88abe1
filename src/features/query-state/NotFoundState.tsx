import {useNavigation} from '@react-navigation/native';
import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {translate} from 'i18n';

/** For a link to a record that no longer exists. */
export function NotFoundState(
  props: Pick<EmptyStateProps, 'title' | 'message'>,
) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="link-variant-off"
      action={{label: translate('common.goBack'), onPress: navigation.goBack}}
      {...props}
    />
  );
}
