import {View} from 'react-native';
import {Card} from 'components/Card';
import {FieldError} from 'components/FieldError';
import {MenuRow} from 'components/MenuRow';
import {Text} from 'components/Text';
import {ImageAttachment} from 'features/media/ImageAttachment';
import {translate} from 'i18n';
import {styles} from './styles';

interface ScreenshotFieldProps {
  uri: string | null;
  progress?: number;
  error?: string;
  isSubmitting: boolean;
  onAdd: () => void;
  onRemove: () => void;
}

export function ScreenshotField({
  uri,
  progress = 1,
  error,
  isSubmitting,
  onAdd,
  onRemove,
}: ScreenshotFieldProps) {
  return (
    <View style={styles.screenshotField}>
      {uri ? (
        <Card style={styles.screenshot}>
          <ImageAttachment
            url={uri}
            progress={isSubmitting ? progress : undefined}
            removeLabel={translate('settings.feedback.removeScreenshot')}
            onRemove={onRemove}
          />
          <View style={styles.screenshotTexts}>
            <Text variant="subheading">
              {translate('settings.feedback.screenshot')}
            </Text>
            <Text variant="caption" color="mutedText">
              {translate('settings.feedback.screenshotNote')}
            </Text>
          </View>
        </Card>
      ) : (
        <Card>
          <MenuRow
            icon="image-plus-outline"
            label={translate('settings.feedback.addScreenshot')}
            description={translate('settings.feedback.optional')}
            disabled={isSubmitting}
            onPress={onAdd}
          />
        </Card>
      )}
      <FieldError message={error} />
    </View>
  );
}
