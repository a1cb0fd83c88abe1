import type {Ref} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import {colors, maxFontScales} from 'theme';
import {styles} from './styles';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame or label. Forms use `TextField`. */
export function TextInput({style, ...props}: TextInputProps) {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.primaryText}
      maxFontSizeMultiplier={maxFontScales.content}
      style={[styles.input, style]}
      {...props}
    />
  );
}
