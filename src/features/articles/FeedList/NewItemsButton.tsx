import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import type {Feed} from '../useFeed';
import {styles} from './styles';

interface NewItemsButtonProps extends Pick<Feed, 'kind'> {
  onPress: () => void;
}

export function NewItemsButton({kind, onPress}: NewItemsButtonProps) {
  return (
    <Touchable style={styles.newItemsButton} onPress={onPress}>
      <Icon name="arrow-up" size={18} />
      <Text variant="label">
        {translate(`news.newItems.${kind ?? 'article'}`)}
      </Text>
    </Touchable>
  );
}
