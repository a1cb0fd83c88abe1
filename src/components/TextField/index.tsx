import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {FieldError} from 'components/FieldError';
import {Text} from 'components/Text';
import {TextInput, type TextInputProps} from 'components/TextInput';
import {formatNumber, translate} from 'i18n';
import {countCharacters} from 'utils/text';
import {styles} from './styles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  characterLimit?: number;
  /** A control at the end of the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  characterLimit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const length = countCharacters(props.value);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="bodyText">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={length > characterLimit ? 'primaryText' : 'mutedText'}>
            {translate('common.characterCount', {
              length: formatNumber(length),
              maxLength: formatNumber(characterLimit),
            })}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}
