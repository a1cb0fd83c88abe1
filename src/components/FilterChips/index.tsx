import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Chip} from 'components/Chip';
import {styles} from './styles';
import {useScrollToSelection} from './useScrollToSelection';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface FilterChipsProps<Value> {
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of single-choice chips. It includes the screen margin. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const {scrollViewProps, setChipLayout} = useScrollToSelection(value);
  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onLayout={event => setChipLayout(option.value, event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
