import {Pressable, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {PollOption} from 'data/api/generated/client';
import {translate} from 'i18n';
import {styles} from './styles';

interface PollOptionRowProps {
  option: PollOption;
  isSelected: boolean;
  isDisabled: boolean;
  hasResult: boolean;
  onPress: () => void;
}

export function PollOptionRow({
  option: {text, percentage},
  isSelected,
  isDisabled,
  hasResult,
  onPress,
}: PollOptionRowProps) {
  return (
    // `Touchable` would dim the results of a closed poll.
    <Pressable
      role="radio"
      aria-label={
        hasResult
          ? translate('community.poll.resultLabel', {text, percentage})
          : text
      }
      aria-checked={isSelected}
      disabled={isDisabled}
      style={({pressed}) => [
        styles.option,
        !hasResult && styles.unanswered,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && !hasResult && styles.disabled,
      ]}
      onPress={isSelected ? undefined : onPress}>
      {hasResult && (
        <View
          style={[
            styles.bar,
            isSelected && styles.selectedBar,
            {width: `${percentage}%`},
          ]}
        />
      )}
      <View style={styles.optionContent}>
        {!hasResult && (
          <Icon name="radiobox-blank" size={18} color="mutedText" />
        )}
        <Text variant="label" style={styles.optionText}>
          {text}
        </Text>
        {isSelected && <Icon name="check-circle" size={16} />}
        {hasResult && (
          <Text variant="label" style={styles.percentage}>
            {translate('community.poll.percentage', {percentage})}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
