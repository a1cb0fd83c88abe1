import {artwork} from 'assets';
import {Card} from 'components/Card';
import {Gradient} from 'components/Gradient';
import {Picture} from 'components/Picture';
import {SkewedBadge} from 'components/SkewedBadge';
import {Text} from 'components/Text';
import type {Digest} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useAppSelector} from 'data/redux/hooks';
import {selectTimeFormat} from 'data/redux/settings/localeSelectors';
import {formatPeriod} from 'features/digest/labels';
import {translate} from 'i18n';
import {formatClockTime, formatDay} from 'utils/dates';
import {DigestSummary} from './DigestSummary';
import {styles} from './styles';

export function DigestHeader({digest}: {digest: Digest}) {
  const now = useServerTime();
  const timeFormat = useAppSelector(selectTimeFormat);
  const {timeZone} = timeFormat;
  const [firstMatch] = [...digest.results, ...digest.upcomingMatches];

  function formatTime(time: string): string {
    return `${formatDay(time, now, timeZone)} ${formatClockTime(time, timeFormat)}`;
  }

  return (
    <Card hasGlow style={styles.header}>
      <Picture
        artwork={artwork[firstMatch?.tournament.surface ?? 'hard'].stadium}
        style={styles.headerPicture}>
        <Gradient name="imageScrim" direction="vertical" />
        <SkewedBadge tone="highlight" label={translate('digest.badge')} />
        <Text role="heading" variant="display" isCompact>
          {translate('digest.heading', {
            period: formatPeriod(digest.since, now, timeZone),
          })}
        </Text>
        <Text variant="bodySmall" color="bodyText">
          {formatTime(digest.since)} – {formatTime(digest.generatedAt)}
        </Text>
      </Picture>
      <DigestSummary digest={digest} />
    </Card>
  );
}
