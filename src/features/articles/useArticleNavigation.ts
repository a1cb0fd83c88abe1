import {StackActions, useNavigation} from '@react-navigation/native';
import type {RootStackParamList} from 'types/navigation';

interface ArticleNavigation {
  openArticle: (articleId: string) => void;
  openFullCoverage: (clusterId: string) => void;
}

export function useArticleNavigation(): ArticleNavigation {
  const navigation = useNavigation();

  // `navigate` would replace the current article with a related one instead of stacking them.
  function pushScene<Name extends keyof RootStackParamList>(
    name: Name,
    params: RootStackParamList[Name],
  ): void {
    // The second tap of a double tap arrives after the scene has lost focus.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  }

  return {
    openArticle: articleId => pushScene('Article', {articleId}),
    openFullCoverage: clusterId => pushScene('FullCoverage', {clusterId}),
  };
}
