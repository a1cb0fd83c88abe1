import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectIsSpoilerFree, setSpoilerFree} from 'data/redux/settings/slice';
import {translate} from 'i18n';
import {styles} from './styles';

export function SpoilerFreeSwitch() {
  const dispatch = useAppDispatch();
  const isSpoilerFree = useAppSelector(selectIsSpoilerFree);
  return (
    <IconButton
      role="switch"
      aria-checked={isSpoilerFree}
      icon={isSpoilerFree ? 'eye-off' : 'eye-off-outline'}
      color={isSpoilerFree ? 'highlight' : 'text'}
      label={translate('scores.spoilerFree.title')}
      accessibilityHint={translate('scores.spoilerFree.description')}
      onPress={() => dispatch(setSpoilerFree(!isSpoilerFree))}
    />
  );
}

/** Renders nothing while the mode is off. */
export function SpoilerFreeNotice() {
  return useAppSelector(selectIsSpoilerFree) ? (
    <View accessible style={styles.notice}>
      <Icon name="eye-off" size={20} color="highlight" />
      <View style={styles.texts}>
        <Text variant="label" color="highlight">
          {translate('scores.spoilerFree.title')}
        </Text>
        <Text variant="caption" color="bodyText">
          {translate('scores.spoilerFree.description')}
        </Text>
      </View>
    </View>
  ) : null;
}
