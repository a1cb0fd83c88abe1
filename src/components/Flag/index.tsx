import * as flags from 'country-flag-icons/string/3x2';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {styles} from './styles';

const SVG_BY_COUNTRY: Record<string, string | undefined> = flags;
const ASPECT_RATIO = 3 / 2;

interface FlagProps {
  /** An ISO 3166-1 alpha-2 code. An unknown country keeps its space, so that names align. */
  country: string | null;
  width?: number;
}

export function Flag({country, width = 21}: FlagProps) {
  const size = {width, height: width / ASPECT_RATIO};
  const svg = SVG_BY_COUNTRY[country ?? ''];
  return (
    <View aria-hidden style={[styles.flag, size]}>
      {svg ? <SvgXml xml={svg} {...size} /> : null}
    </View>
  );
}
