import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {FieldError} from 'components/FieldError';
import {styles} from './styles';

interface FormLayoutProps extends PropsWithChildren {
  /** An error that belongs to no field. */
  error?: string;
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolling fields above a fixed `footer`, so that the submit button stays above the keyboard. */
export function FormLayout({
  error,
  footer,
  scrollRef,
  children,
}: FormLayoutProps) {
  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <FieldError message={error} />
        {footer}
      </View>
    </>
  );
}
