import {useState} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {TextInput} from 'components/TextInput';
import {translate} from 'i18n';
import {colors} from 'theme';
import {CODE_LENGTH} from './parseCodeInput';
import {styles} from './styles';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
}

/** One transparent input over six boxes, so that paste, autofill and screen readers see one field. */
export function CodeInput({
  code,
  hasError,
  isDisabled,
  onChangeText,
}: CodeInputProps) {
  const [isFocused, setFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? code.length : null;

  return (
    <View style={isDisabled && styles.disabledCode}>
      <View aria-hidden style={styles.codeBoxes}>
        {Array.from({length: CODE_LENGTH}, (_item, index) => (
          <View
            key={index}
            style={[
              styles.codeBox,
              hasError && styles.invalidCodeBox,
              index === activeIndex && styles.activeCodeBox,
            ]}>
            {index === activeIndex ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="title" isCompact>
                {code[index]}
              </Text>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={translate('signIn.code.label')}
        value={code}
        readOnly={isDisabled}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor={colors.transparent}
        style={styles.codeInput}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}
