import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {useAppDispatch} from 'data/redux/hooks';
import {addRecentSearches} from 'data/redux/recentSearches/slice';
import {translate} from 'i18n';
import {GROUP_NAMES, type SearchFilter} from './sections';
import {useSearchResults} from './useSearchResults';

const FILTERS: SearchFilter[] = ['all', ...GROUP_NAMES];

export function useSearchViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [input, setInputText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');

  function setInput(text: string) {
    setInputText(text);
    if (text === '') {
      setFilter('all');
    }
  }

  const submitSearch = useCallback(() => {
    Keyboard.dismiss();
    dispatch(addRecentSearches([input]));
  }, [dispatch, input]);

  // Opening any result blurs the scene.
  useEffect(
    () => navigation.addListener('blur', submitSearch),
    [navigation, submitSearch],
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [filter, input]);

  return {
    ...useSearchResults(input),
    input,
    setInput,
    isActive: input.trim() !== '',
    filter,
    filterOptions: FILTERS.map(value => ({
      value,
      label: translate(`search.filters.${value}`),
    })),
    setFilter,
    submitSearch,
    scrollViewRef,
  };
}

export type SearchViewModel = ReturnType<typeof useSearchViewModel>;
