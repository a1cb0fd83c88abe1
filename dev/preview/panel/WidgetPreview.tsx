import axios from 'axios';
import {useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {SkewedBadge} from 'components/SkewedBadge';
import {Text} from 'components/Text';
import type {Widget} from 'data/api/generated/client';
import {translate} from 'i18n';
import type {FakeHomeWidget} from '../../fakes/FakeHomeWidget';
import {styles} from './styles';
import {usePolling} from './usePolling';
import {WidgetRows, type WidgetRowsProps} from './WidgetRows';

const REFRESH_INTERVAL_MS = 15_000;

interface WidgetPreviewProps extends Omit<WidgetRowsProps, 'content'> {
  homeWidget: FakeHomeWidget;
}

/** Requests `GET /widget` as a phone's widget does: with the settings that the app last saved. */
export function WidgetPreview({
  homeWidget,
  timeFormat,
  onOpenLink,
}: WidgetPreviewProps) {
  const loadContent = useCallback(async () => {
    if (!homeWidget.settings) {
      return null;
    }
    const {url, headers} = homeWidget.settings;
    return (await axios.get<Widget>(url, {headers})).data;
  }, [homeWidget]);
  const {value: content, reloadValue} = usePolling(
    loadContent,
    REFRESH_INTERVAL_MS,
  );

  useEffect(
    () => homeWidget.addListener(reloadValue),
    [homeWidget, reloadValue],
  );
  const timeZone = homeWidget.settings?.timeZone ?? timeFormat.timeZone;

  return (
    <View role="group" aria-label="Widget" style={styles.group}>
      <Text variant="overline" color="bodyText" style={styles.groupTitle}>
        Widget
      </Text>
      <View style={styles.widget}>
        <Gradient name="glow" direction="fromTopRight" />
        {content && (content.match || content.headlines.length > 0) ? (
          <WidgetRows
            content={content}
            timeFormat={{...timeFormat, timeZone}}
            onOpenLink={onOpenLink}
          />
        ) : (
          <View style={styles.widgetRow}>
            <View style={styles.row}>
              <SkewedBadge label={translate('common.appName')} />
            </View>
            <Text variant="heading">{translate('widget.empty.title')}</Text>
            <Text variant="bodySmall" color="mutedText">
              {translate('widget.empty.message')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
