import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Spinner} from 'components/Spinner';
import {TextInput, type TextInputProps} from 'components/TextInput';
import {translate} from 'i18n';
import {styles} from './styles';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({isLoading, style, ...props}: SearchFieldProps) {
  return (
    <View style={[styles.frame, style]}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name="magnify" size={20} color="mutedText" />
      )}
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="mutedText"
          label={translate('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
