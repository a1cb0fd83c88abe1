import {View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {translate} from 'i18n';
import {radii} from 'theme';
import {styles} from './styles';

export function ComposeButton({
  disabled,
  onPress,
}: Pick<TouchableProps, 'disabled' | 'onPress'>) {
  return (
    <View style={styles.composeFrame}>
      <Touchable
        aria-label={translate('community.composeLabel')}
        disabled={disabled}
        style={styles.composeButton}
        onPress={onPress}>
        {!disabled && <Gradient name="primary" borderRadius={radii.full} />}
        <Icon name="pencil-outline" size={20} />
        <Text variant="subheading" isCompact>
          {translate('community.compose')}
        </Text>
      </Touchable>
    </View>
  );
}
