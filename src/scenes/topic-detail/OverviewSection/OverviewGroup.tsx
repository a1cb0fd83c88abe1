import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {SectionHeader} from 'components/SectionHeader';
import {Spinner} from 'components/Spinner';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {translate} from 'i18n';
import {styles} from '../styles';

interface GroupQuery {
  data: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface OverviewGroupProps extends PropsWithChildren {
  name: 'inPlay' | 'scheduled' | 'matches' | 'news' | 'videos';
  /** A settled query, so missing data means a failure. */
  query: GroupQuery;
  isEmpty?: boolean;
  onSeeAll?: () => void;
}

function FailureCard({query}: {query: GroupQuery}) {
  return (
    <Card style={styles.failureCard}>
      <Icon name="alert-circle-outline" size={20} color="mutedText" />
      <Text variant="bodySmall" color="mutedText" style={styles.failureText}>
        {translate('topicDetail.overview.failed')}
      </Text>
      {query.isFetching ? (
        <Spinner />
      ) : (
        <TextButton
          label={translate('common.retry')}
          onPress={() => query.refetch()}
        />
      )}
    </Card>
  );
}

/** A titled part of the overview. It offers Retry after a failure, and is absent when empty. */
export function OverviewGroup({
  name,
  query,
  isEmpty,
  onSeeAll,
  children,
}: OverviewGroupProps) {
  const isLoaded = query.data !== undefined;
  if (isLoaded && isEmpty) {
    return null;
  }
  return (
    <>
      <View style={styles.inset}>
        <SectionHeader
          title={translate(`topicDetail.overview.${name}`)}
          action={
            isLoaded && onSeeAll
              ? {label: translate('topicDetail.seeAll'), onPress: onSeeAll}
              : undefined
          }
        />
      </View>
      {isLoaded ? children : <FailureCard query={query} />}
    </>
  );
}
