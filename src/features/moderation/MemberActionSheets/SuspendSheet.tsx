import moment from 'moment';
import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import type {SheetProps} from 'components/Sheet';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {formatSuspensionEnd} from 'features/members/suspension';
import {translate} from 'i18n';
import {styles} from './styles';

const DURATIONS = ['day', 'week', 'month', 'year'] as const;

interface SuspendSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  name: string;
  isLoading: boolean;
  /** `until` is an ISO 8601 time. */
  onConfirm: (until: string) => void;
}

export function SuspendSheet({name, onConfirm, ...props}: SuspendSheetProps) {
  const now = useServerTime();
  const timeFormat = useAppSelector(selectTimeFormat);
  const [duration, setDuration] = useState<(typeof DURATIONS)[number]>('week');
  const until = moment(now).add(1, duration).toISOString();

  return (
    <ConfirmSheet
      title={translate('moderation.member.suspend.title')}
      message={translate('moderation.member.suspend.message', {
        name,
        date: formatSuspensionEnd(until, timeFormat),
      })}
      confirmLabel={translate('moderation.member.suspend.confirm', {
        duration: translate(`moderation.member.suspend.durations.${duration}`),
      })}
      onConfirm={() => onConfirm(until)}
      {...props}>
      <View role="radiogroup" style={styles.durations}>
        {DURATIONS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={translate(`moderation.member.suspend.durations.${option}`)}
            isSelected={option === duration}
            onPress={() => setDuration(option)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
