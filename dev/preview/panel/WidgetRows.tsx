import {View} from 'react-native';
import {SkewedBadge} from 'components/SkewedBadge';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Widget} from 'data/api/generated/client';
import {formatStartTime} from 'features/matches/labels';
import {formatUpdatedAt} from 'features/widget/labels';
import {translate} from 'i18n';
import type {TimeFormat} from 'utils/dates';
import {styles} from './styles';
import {WidgetSideRow} from './WidgetSideRow';

export interface WidgetRowsProps {
  content: Widget;
  timeFormat: TimeFormat;
  onOpenLink: (url: string) => void;
}

export function WidgetRows({content, timeFormat, onOpenLink}: WidgetRowsProps) {
  const {match, headlines, updatedAt} = content;
  const now = Date.now();
  const header = (
    <View style={styles.row}>
      {match && !match.isLive ? (
        <StatusBadge label={match.statusLabel} />
      ) : (
        <SkewedBadge
          label={match?.statusLabel ?? translate('widget.topStories')}
        />
      )}
      <Text
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        style={styles.fill}>
        {match?.caption}
      </Text>
      <Text variant="caption" color="mutedText">
        {formatUpdatedAt(updatedAt, now, timeFormat)}
      </Text>
    </View>
  );

  return (
    <>
      {match ? (
        <Touchable
          onPress={() => onOpenLink(match.deepLink)}
          style={styles.widgetRow}>
          {header}
          <View style={styles.row}>
            <View style={styles.fill}>
              {match.sides.map((side, index) => (
                <WidgetSideRow key={index} side={side} />
              ))}
            </View>
            {match.startTime && (
              <Text variant="captionBold" color="highlight">
                {formatStartTime(
                  {...match, startTime: match.startTime},
                  now,
                  timeFormat,
                )}
              </Text>
            )}
          </View>
        </Touchable>
      ) : (
        <View style={styles.widgetRow}>{header}</View>
      )}
      {headlines.map(({id, deepLink, title, sourceName}) => (
        <Touchable
          key={id}
          onPress={() => onOpenLink(deepLink)}
          style={styles.headline}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="mutedText">
            {sourceName}
          </Text>
        </Touchable>
      ))}
    </>
  );
}
