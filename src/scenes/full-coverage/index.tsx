import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {CoverageHeader} from './CoverageHeader';
import {CoverageSkeleton} from './CoverageSkeleton';
import {SourceGroupCard} from './SourceGroupCard';
import {styles} from './styles';
import {useFullCoverageViewModel} from './useFullCoverageViewModel';

export function FullCoverageScene({route}: SceneProps<'FullCoverage'>) {
  const {coverage, isLoaded, query, refresh, shareLink, openBlockedList} =
    useFullCoverageViewModel(route.params.clusterId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('news.coverage.title')}
        actions={
          coverage && (
            <IconButton
              icon="share-variant-outline"
              label={translate('news.actions.share')}
              onPress={() => shareLink(coverage.leadArticle)}
            />
          )
        }
      />
      <OfflineBanner />
      {!isLoaded && (
        <QueryFallback
          query={query}
          skeleton={<CoverageSkeleton />}
          notFound={
            <NotFoundState
              title={translate('news.article.notFoundTitle')}
              message={translate('news.article.notFoundMessage')}
            />
          }
        />
      )}
      {isLoaded && !coverage && (
        <EmptyState
          icon="eye-off-outline"
          title={translate('news.coverage.emptyTitle')}
          message={translate('news.coverage.emptyMessage')}
          action={{
            label: translate('news.coverage.reviewBlocks'),
            onPress: openBlockedList,
          }}
        />
      )}
      {coverage && (
        <PagedList
          data={coverage.groups}
          keyExtractor={group => group.newestArticle.sourceId}
          renderItem={({item}) => <SourceGroupCard group={item} />}
          refresh={refresh}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<CoverageHeader coverage={coverage} />}
        />
      )}
    </Screen>
  );
}
