import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_BAR_HEIGHT} from 'theme';
import {useAndroidKeyboardHeight} from 'utils/useAndroidKeyboardHeight';
import {styles} from './styles';

interface ScreenProps extends PropsWithChildren {
  /** True for a tab scene, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Artwork or a glow, drawn behind the content and the status bar. */
  background?: ReactNode;
}

/** The root of every scene. It keeps its children clear of the system bars and the keyboard. */
export function Screen({hasTabBar, background, children}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const keyboardOverlap = Math.max(
    0,
    useAndroidKeyboardHeight() - (hasTabBar ? TAB_BAR_HEIGHT : 0),
  );

  return (
    <KeyboardAvoidingView
      // On Android, this view misses a keyboard that was open before the scene mounted.
      enabled={Platform.OS === 'ios'}
      behavior="padding"
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      {background}
      <View
        testID="screen-content"
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: bottomInset + keyboardOverlap,
            paddingLeft: insets.left,
          },
        ]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
