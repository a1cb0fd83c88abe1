import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {styles} from './styles';

const TEXT_COLORS = {
  neutral: 'bodyText',
  highlight: 'highlight',
  success: 'success',
  warning: 'warning',
  info: 'info',
  danger: 'primaryText',
} as const;

interface StatusBadgeProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TEXT_COLORS;
}

export function StatusBadge({label, icon, tone = 'neutral'}: StatusBadgeProps) {
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={TEXT_COLORS[tone]} />}
      <Text
        variant="captionBold"
        color={TEXT_COLORS[tone]}
        numberOfLines={1}
        isCompact>
        {label}
      </Text>
    </View>
  );
}
