import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

interface CardProps extends ViewProps {
  /** Adds the red border and glow of live or featured content. */
  hasGlow?: boolean;
}

export function Card({hasGlow, style, ...props}: CardProps) {
  return (
    <View style={[styles.card, hasGlow && styles.glow, style]} {...props} />
  );
}
