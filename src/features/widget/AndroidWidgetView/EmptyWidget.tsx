import {FlexWidget} from 'react-native-android-widget';
import {translate} from 'i18n';
import {Badge} from './Badge';
import {styles} from './styles';
import {WidgetText} from './WidgetText';

export function EmptyWidget() {
  const message = translate('widget.empty.message');
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message}
      style={styles.card}>
      <Badge label={translate('common.appName')} isPrimary />
      <WidgetText
        text={translate('widget.empty.title')}
        style={styles.emptyTitle}
      />
      <WidgetText text={message} maxLines={2} style={styles.emptyMessage} />
    </FlexWidget>
  );
}
