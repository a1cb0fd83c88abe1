import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {IconButton} from 'components/IconButton';
import {TextField} from 'components/TextField';
import {Notice} from 'features/posts/Notice';
import {translate} from 'i18n';
import {OPTION_LIMITS, validateOptions} from './pollOptions';
import {styles} from './styles';
import type {DraftFieldProps} from './types';

const {minItems, maxItems} = OPTION_LIMITS;

export function PollOptionsField({control, isReadOnly}: DraftFieldProps) {
  const {field, fieldState} = useController({
    control,
    name: 'pollOptions',
    rules: {validate: value => !validateOptions(value).some(Boolean)},
  });
  const options = field.value;
  const errors = validateOptions(options);
  const firstErrorIndex = errors.findIndex(Boolean);

  function changeOption(changedIndex: number, text: string) {
    field.onChange(
      options.map((option, index) => (index === changedIndex ? text : option)),
    );
  }

  function removeOption(removedIndex: number) {
    field.onChange(options.filter((_, index) => index !== removedIndex));
  }

  return (
    <View style={styles.options}>
      {options.map((option, index) => (
        <TextField
          key={index}
          // A refused submit focuses this field.
          ref={index === firstErrorIndex ? field.ref : undefined}
          label={translate('community.editor.option', {number: index + 1})}
          value={option}
          error={fieldState.invalid ? errors[index] : undefined}
          characterLimit={OPTION_LIMITS.items.maxLength}
          readOnly={isReadOnly}
          trailing={
            options.length > minItems && (
              <IconButton
                icon="close"
                size={20}
                color="mutedText"
                label={translate('community.editor.removeOption', {
                  number: index + 1,
                })}
                disabled={isReadOnly}
                onPress={() => removeOption(index)}
              />
            )
          }
          onChangeText={text => changeOption(index, text)}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
      {options.length < maxItems && (
        <Button
          variant="secondary"
          icon="plus"
          label={translate('community.editor.addOption')}
          disabled={isReadOnly}
          onPress={() => field.onChange([...options, ''])}
        />
      )}
      <Notice
        icon="clock-outline"
        message={translate('community.editor.optionsHint', {
          minItems,
          maxItems,
        })}
      />
    </View>
  );
}
