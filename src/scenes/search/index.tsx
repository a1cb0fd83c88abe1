import {ScrollView, View} from 'react-native';
import {FilterChips} from 'components/FilterChips';
import {Screen} from 'components/Screen';
import {BackButton} from 'components/ScreenHeader/BackButton';
import {SearchField} from 'components/SearchField';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import {RecentSearches} from './RecentSearches';
import {Results} from './Results';
import {styles} from './styles';
import {Suggestions} from './Suggestions';
import {useSearchViewModel} from './useSearchViewModel';

export function SearchScene() {
  const viewModel = useSearchViewModel();
  const {input, setInput, isActive, filter, filterOptions, setFilter} =
    viewModel;
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          isLoading={viewModel.isUpdateSlow}
          placeholder={translate('search.placeholder')}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={viewModel.submitSearch}
          style={styles.flexible}
        />
      </View>
      <OfflineBanner />
      {isActive && (
        <FilterChips
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      )}
      <ScrollView
        ref={viewModel.scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {isActive ? (
          <Results {...viewModel} />
        ) : (
          <>
            <RecentSearches onSelect={setInput} />
            <Suggestions />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
