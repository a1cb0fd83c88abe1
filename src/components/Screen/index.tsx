import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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

  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window, so both platforms need padding.
      behavior="padding"
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      {background}
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
          },
        ]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
