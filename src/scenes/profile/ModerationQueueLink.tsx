import {useNavigation} from '@react-navigation/native';
import {Card} from 'components/Card';
import {LinkRow} from 'components/LinkRow';
import {StatusBadge} from 'components/StatusBadge';
import {useModerationList} from 'features/moderation/useModerationList';
import {translate} from 'i18n';

export function ModerationQueueLink() {
  const navigation = useNavigation();
  const {items, query} = useModerationList('queue');
  const count = items?.length ?? 0;
  const countLabel = query.hasNextPage
    ? translate('moderation.partialCount', {count})
    : String(count);

  return (
    <Card>
      <LinkRow
        icon="shield-check-outline"
        label={translate('moderation.entryLabel')}
        description={translate('moderation.entryDescription')}
        trailing={count > 0 && <StatusBadge tone="danger" label={countLabel} />}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </Card>
  );
}
