import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type PropsWithChildren} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {translate} from 'i18n';
import {HEADER_HEIGHT, spacing} from 'theme';
import {useHardwareBack} from 'utils/useHardwareBack';
import {useSheetRegistration} from './SheetProvider';
import {styles} from './styles';

export interface SheetProps extends PropsWithChildren {
  /** The sheet's accessible name. */
  label: string;
  isVisible: boolean;
  /** Called when the user dismisses the sheet. It must set `isVisible` to false. */
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={translate('common.close')}
    />
  );
}

function Handle() {
  return <View style={styles.handle} />;
}

function Background() {
  return <View style={styles.background} />;
}

/** A bottom sheet as tall as its content. Android's back button closes it. */
export function Sheet({label, isVisible, onClose, children}: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const isClosingRef = useRef(false);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      isClosingRef.current = true;
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useHardwareBack(isVisible, onClose);
  useSheetRegistration(isVisible);

  function handleDismiss() {
    const wasReopened = isClosingRef.current && isPresentedRef.current;
    isClosingRef.current = false;
    if (wasReopened) {
      // The library ignores `present` during the closing animation.
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + HEADER_HEIGHT}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            {paddingBottom: insets.bottom + spacing.lg},
            !isVisible && styles.closing,
          ]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
