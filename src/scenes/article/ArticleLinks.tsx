import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Icon} from 'components/Icon';
import {MenuRow} from 'components/MenuRow';
import {Spinner} from 'components/Spinner';
import type {Article} from 'data/api/generated/client';
import {CoverageBadge} from 'features/articles/CoverageBadge';
import {formatCoverage} from 'features/articles/labels';
import {useArticleNavigation} from 'features/articles/useArticleNavigation';
import {useDiscussArticle} from 'features/posts/useDiscussArticle';
import {translate} from 'i18n';

const CHEVRON = <Icon name="chevron-right" size={20} color="mutedText" />;

/** The entries to Full Coverage and to the community thread. */
export function ArticleLinks({article}: {article: Article}) {
  const {openFullCoverage} = useArticleNavigation();
  const {commentCount, isOpening, openDiscussion} = useDiscussArticle(
    article.id,
  );
  const coverage = formatCoverage(article);

  return (
    <Card>
      {coverage && (
        <>
          <MenuRow
            icon="newspaper-variant-multiple-outline"
            label={translate('news.coverage.title')}
            accessibilityHint={coverage}
            trailing={
              <>
                <CoverageBadge label={coverage} />
                {CHEVRON}
              </>
            }
            onPress={() => openFullCoverage(article.clusterId)}
          />
          <Divider />
        </>
      )}
      <MenuRow
        icon="forum-outline"
        label={translate('news.article.discuss')}
        description={
          commentCount
            ? translate('news.article.commentCount', {count: commentCount})
            : translate('news.article.discussDescription')
        }
        trailing={isOpening ? <Spinner /> : CHEVRON}
        onPress={openDiscussion}
      />
    </Card>
  );
}
