import {View} from 'react-native';
import {Spinner} from 'components/Spinner';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {translate} from 'i18n';
import type {PaginationState} from 'types/list';
import {styles} from './styles';

export function PaginationFooter({
  isLoadingMore,
  hasFailed,
  onLoadMore,
}: PaginationState) {
  return (
    <View style={styles.footer}>
      {isLoadingMore && <Spinner />}
      {hasFailed && (
        <>
          <Text variant="bodySmall" color="mutedText">
            {translate('common.errors.loadMore')}
          </Text>
          <TextButton label={translate('common.retry')} onPress={onLoadMore} />
        </>
      )}
    </View>
  );
}
