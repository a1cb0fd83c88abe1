import {FlexWidget} from 'react-native-android-widget';
import type {WidgetHeadline} from 'data/api/generated/client';
import type {HeadlineLayout} from '../layout';
import {styles} from './styles';
import {WidgetText} from './WidgetText';

interface HeadlineRowProps {
  headline: WidgetHeadline;
  layout: HeadlineLayout;
}

export function HeadlineRow({headline, layout}: HeadlineRowProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: headline.deepLink}}
      accessibilityLabel={`${headline.title}, ${headline.sourceName}`}
      style={styles.headline}>
      <WidgetText
        text={headline.title}
        maxLines={layout.titleLineCount}
        style={styles.title}
      />
      {layout.hasSource && (
        <WidgetText text={headline.sourceName} style={styles.source} />
      )}
    </FlexWidget>
  );
}
