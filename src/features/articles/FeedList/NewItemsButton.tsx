import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';

export function NewItemsButton({onPress}: {onPress: () => void}) {
  return (
    <Touchable style={styles.newItemsButton} onPress={onPress}>
      <Icon name="arrow-up" size={18} />
      <Text variant="label">{translate('news.home.newStories')}</Text>
    </Touchable>
  );
}
