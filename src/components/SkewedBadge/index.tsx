import {SkewedBox} from 'components/SkewedBox';
import {Text} from 'components/Text';
import {styles} from './styles';

interface SkewedBadgeProps {
  label: string;
  tone?: 'primary' | 'highlight';
}

export function SkewedBadge({label, tone = 'primary'}: SkewedBadgeProps) {
  return (
    <SkewedBox gradient={tone} style={styles.badge}>
      <Text
        variant="overline"
        color={tone === 'primary' ? 'text' : 'onHighlight'}
        isCompact>
        {label}
      </Text>
    </SkewedBox>
  );
}
