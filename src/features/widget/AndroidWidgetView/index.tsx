import {FlexWidget} from 'react-native-android-widget';
import type {WidgetViewProps} from 'services/widget/homeWidget';
import {formatUpdatedAt} from '../labels';
import {selectHeadlineLayout} from '../layout';
import {EmptyWidget} from './EmptyWidget';
import {Header} from './Header';
import {HeadlineRow} from './HeadlineRow';
import {MatchSection} from './MatchSection';
import {styles} from './styles';

export function AndroidWidgetView({
  content,
  height,
  now,
  timeFormat,
}: WidgetViewProps) {
  if (!content || (!content.match && content.headlines.length === 0)) {
    return <EmptyWidget />;
  }
  const {match, headlines, updatedAt} = content;
  const updatedLabel = formatUpdatedAt(updatedAt, now, timeFormat);
  const layout = selectHeadlineLayout(content, height);

  return (
    <FlexWidget clickAction="OPEN_APP" style={styles.card}>
      {!match && <Header match={null} updatedLabel={updatedLabel} />}
      <FlexWidget style={styles.sections}>
        {match && (
          <MatchSection
            match={match}
            updatedLabel={updatedLabel}
            now={now}
            timeFormat={timeFormat}
          />
        )}
        {headlines.map(headline => (
          <HeadlineRow key={headline.id} headline={headline} layout={layout} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
