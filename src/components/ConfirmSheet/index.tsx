import {View} from 'react-native';
import {Button} from 'components/Button';
import {Sheet, type SheetProps} from 'components/Sheet';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

interface ConfirmSheetProps extends Omit<SheetProps, 'label'> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Also disables the cancel button, which cannot stop a request that is already sent. */
  isLoading?: boolean;
  onConfirm: () => void;
}

/** Asks before an action that cannot be undone. Children appear above the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isLoading,
  onConfirm,
  isVisible,
  onClose,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet label={title} isVisible={isVisible} onClose={onClose}>
      <View style={styles.content}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="bodyText">{message}</Text>
        {children}
        <Button
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
        <Button
          variant="plain"
          label={cancelLabel}
          disabled={isLoading}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
