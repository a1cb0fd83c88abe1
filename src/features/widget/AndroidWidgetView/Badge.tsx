import {FlexWidget, SvgWidget} from 'react-native-android-widget';
import {colors} from 'theme';
import {BADGE_EDGE_WIDTH, BADGE_HEIGHT, styles} from './styles';
import {WidgetText} from './WidgetText';

// Widget views cannot be skewed, so a drawing on each side of the label supplies the slant.
const LEADING_EDGE_PATH = 'M6 0Q4.3 0 3.8 2L0.2 15Q-0.4 18 2.5 18H6Z';
const TRAILING_EDGE_PATH = 'M0 18Q1.7 18 2.2 16L5.8 3Q6.4 0 3.5 0H0Z';

function buildEdgeSvg(path: string, color: string): string {
  const size = `width="${BADGE_EDGE_WIDTH}" height="${BADGE_HEIGHT}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><path d="${path}" fill="${color}"/></svg>`;
}

interface BadgeProps {
  label: string;
  isPrimary: boolean;
}

export function Badge({label, isPrimary}: BadgeProps) {
  const backgroundColor = isPrimary ? colors.primary : colors.control;
  return (
    <FlexWidget style={styles.badge}>
      <SvgWidget
        svg={buildEdgeSvg(LEADING_EDGE_PATH, backgroundColor)}
        style={styles.badgeEdge}
      />
      <WidgetText
        text={label.toUpperCase()}
        style={{...styles.badgeLabel, backgroundColor}}
      />
      <SvgWidget
        svg={buildEdgeSvg(TRAILING_EDGE_PATH, backgroundColor)}
        style={styles.badgeEdge}
      />
    </FlexWidget>
  );
}
