import {View} from 'react-native';
import {Flag} from 'components/Flag';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {WidgetSide} from 'data/api/generated/client';
import {styles} from './styles';

// The distance from a capital letter's code point to that of its regional indicator.
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;

/** A phone draws the flag emoji itself, but many desktops have no font for it. */
function decodeCountry(flag: string): string {
  return Array.from(flag, indicator =>
    String.fromCharCode(
      Number(indicator.codePointAt(0)) - REGIONAL_INDICATOR_OFFSET,
    ),
  ).join('');
}

export function WidgetSideRow({side}: {side: WidgetSide}) {
  return (
    <View style={[styles.row, styles.side]}>
      <Flag country={side.flag && decodeCountry(side.flag)} />
      <Text variant="label" numberOfLines={1} style={styles.fill}>
        {side.name}{' '}
        <Text variant="caption" color="mutedText">
          {side.seed}
        </Text>
      </Text>
      {side.isServing && <Icon name="circle" size={9} color="success" />}
      {side.sets.map(({games, tiebreak, isLost}, index) => (
        <View key={index} style={styles.set}>
          <Text variant="subheading" color={isLost ? 'mutedText' : 'text'}>
            {games}
          </Text>
          <Text variant="tabLabel" color="mutedText" style={styles.tiebreak}>
            {tiebreak}
          </Text>
        </View>
      ))}
    </View>
  );
}
