import {SkewedBadge} from 'components/SkewedBadge';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import type {MatchDisplay} from './useMatchDisplay';

export function MatchStatusLabel({
  status,
  statusText,
}: Pick<MatchDisplay, 'status' | 'statusText'>) {
  switch (status) {
    case 'live':
      return <SkewedBadge label={statusText} />;
    case 'delayed':
      return (
        <StatusBadge
          tone="warning"
          icon="clock-alert-outline"
          label={statusText}
        />
      );
    case 'suspended':
      return <StatusBadge tone="info" icon="pause" label={statusText} />;
    case 'retired':
    case 'walkover':
      return <StatusBadge label={statusText} />;
    case 'scheduled':
    case 'finished':
      return (
        <Text variant="captionBold" color="bodyText" isCompact>
          {statusText}
        </Text>
      );
  }
}
