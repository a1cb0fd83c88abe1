import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  addRecentSearches,
  clearRecentSearches,
  removeRecentSearch,
  selectRecentSearches,
} from 'data/redux/recentSearches/slice';
import {translate} from 'i18n';
import {showUndoToast} from 'utils/toast';
import {styles} from './styles';

export function RecentSearches({onSelect}: {onSelect: (text: string) => void}) {
  const dispatch = useAppDispatch();
  const texts = useAppSelector(selectRecentSearches);

  function clearSearches() {
    dispatch(clearRecentSearches());
    showUndoToast(translate('search.recent.cleared'), () =>
      dispatch(addRecentSearches(texts)),
    );
  }

  return texts.length === 0 ? null : (
    <>
      <View style={styles.inset}>
        <SectionHeader
          title={translate('search.recent.title')}
          action={{
            label: translate('search.recent.clear'),
            onPress: clearSearches,
          }}
        />
      </View>
      {texts.map(text => (
        <View key={text} style={styles.recentRow}>
          <Touchable
            aria-label={translate('search.recent.repeat', {text})}
            style={styles.recentText}
            onPress={() => onSelect(text)}>
            <Icon name="history" size={20} color="mutedText" />
            <Text color="bodyText" numberOfLines={1} style={styles.flexible}>
              {text}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            size={18}
            color="mutedText"
            label={translate('search.recent.remove', {text})}
            onPress={() => dispatch(removeRecentSearch(text))}
          />
        </View>
      ))}
    </>
  );
}
