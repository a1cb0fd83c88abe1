import {FlexWidget} from 'react-native-android-widget';
import type {WidgetMatch} from 'data/api/generated/client';
import {formatStartTime} from 'features/matches/labels';
import type {WidgetViewProps} from 'services/widget/homeWidget';
import {describeWidgetMatch} from '../labels';
import {Header} from './Header';
import {SideRow} from './SideRow';
import {styles} from './styles';
import {WidgetText} from './WidgetText';

interface MatchSectionProps extends Pick<
  WidgetViewProps,
  'now' | 'timeFormat'
> {
  match: WidgetMatch;
  updatedLabel: string;
}

export function MatchSection({
  match,
  updatedLabel,
  now,
  timeFormat,
}: MatchSectionProps) {
  const {startTime, startTimeType} = match;
  const startLabel =
    startTime && formatStartTime({startTime, startTimeType}, now, timeFormat);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: match.deepLink}}
      accessibilityLabel={`${describeWidgetMatch(match, startLabel)}, ${updatedLabel}`}
      style={styles.match}>
      <Header match={match} updatedLabel={updatedLabel} />
      <FlexWidget style={styles.row}>
        <FlexWidget style={styles.remainder}>
          {match.sides.map((side, index) => (
            <SideRow key={index} side={side} />
          ))}
        </FlexWidget>
        {startLabel !== null && (
          <WidgetText text={startLabel} maxLines={2} style={styles.startTime} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
