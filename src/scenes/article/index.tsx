import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {ArticleContent} from './ArticleContent';
import {ArticleSkeleton} from './ArticleSkeleton';
import {HeaderActions} from './HeaderActions';
import {useArticleViewModel} from './useArticleViewModel';

export function ArticleScene({route}: SceneProps<'Article'>) {
  const {article, topics, query} = useArticleViewModel(route.params.articleId);

  return (
    <Screen>
      <ScreenHeader actions={article && <HeaderActions article={article} />} />
      <OfflineBanner detail={article && translate('news.article.offline')} />
      {article ? (
        <ArticleContent key={article.id} article={article} topics={topics} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<ArticleSkeleton />}
          notFound={
            <NotFoundState
              title={translate('news.article.notFoundTitle')}
              message={translate('news.article.notFoundMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
