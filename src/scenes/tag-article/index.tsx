import {ScrollView} from 'react-native';
import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SearchField} from 'components/SearchField';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {ArticleSummary} from './ArticleSummary';
import {SearchResults} from './SearchResults';
import {styles} from './styles';
import {TopicGroups} from './TopicGroups';
import {useTagArticleViewModel} from './useTagArticleViewModel';

export function TagArticleScene({route}: SceneProps<'TagArticle'>) {
  const {articleId} = route.params;
  const viewModel = useTagArticleViewModel(articleId);
  const {article, search, tagList} = viewModel;

  return (
    <Screen>
      <ScreenHeader title={translate('tags.title')} backAction="close" />
      <OfflineBanner detail={translate('tags.offlineDetail')} />
      <SearchField
        placeholder={translate('tags.searchPlaceholder')}
        value={viewModel.input}
        isLoading={search.query.isFetching}
        style={styles.searchField}
        onChangeText={viewModel.setInput}
      />
      <ScrollView
        // Returns to the top when a search starts or ends.
        key={String(search.isActive)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {article && !search.isActive && (
          <ArticleSummary article={article} topics={viewModel.assignedTopics} />
        )}
        {tagList && !search.isActive && (
          <TopicGroups
            articleId={articleId}
            tagList={tagList}
            candidateTopics={viewModel.candidateTopics}
          />
        )}
        {tagList && search.isActive && (
          <SearchResults
            articleId={articleId}
            tagList={tagList}
            search={search}
            onClearSearch={() => viewModel.setInput('')}
          />
        )}
        {!tagList && (
          <QueryFallback
            query={viewModel.query}
            skeleton={<AvatarRowsSkeleton />}
            notFound={
              <NotFoundState
                title={translate('tags.notFound.title')}
                message={translate('tags.notFound.message')}
              />
            }
          />
        )}
      </ScrollView>
    </Screen>
  );
}
