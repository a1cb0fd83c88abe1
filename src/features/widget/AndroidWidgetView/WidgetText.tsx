import {TextWidget, type TextWidgetProps} from 'react-native-android-widget';

/** Ignores the system text size, because the rows have fixed heights. */
export function WidgetText(props: TextWidgetProps) {
  return (
    <TextWidget
      allowFontScaling={false}
      maxLines={1}
      truncate="END"
      {...props}
    />
  );
}
