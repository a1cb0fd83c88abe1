import {
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import {ScrollView, View} from 'react-native';
import {FieldError} from 'components/FieldError';
import {styles} from './styles';
import {useScrollToFocusedInput} from './useScrollToFocusedInput';

interface FormLayoutProps extends PropsWithChildren {
  /** An error that belongs to no field. */
  error?: string;
  /** Can grow into the space that the fields leave. */
  decoration?: ReactNode;
  footer: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** Scrolling fields above a fixed `footer`, so that the submit button stays above the keyboard. */
export function FormLayout({
  error,
  decoration,
  footer,
  scrollRef,
  children,
}: FormLayoutProps) {
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const {contentRef, handleLayout} = useScrollToFocusedInput(scrollViewRef);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
        onLayout={handleLayout}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
        {decoration}
      </ScrollView>
      <View style={styles.footer}>
        <FieldError message={error} />
        {footer}
      </View>
    </>
  );
}
