import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {styles} from './styles';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'mutedText'}
                numberOfLines={1}
                isCompact>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
