import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {LinkRow} from 'components/LinkRow';
import {isNotFoundError} from 'data/api/errors';
import {useListArticleTagsQuery} from 'data/api/tagsApi';
import {translate} from 'i18n';
import {listPendingTopics} from './tagProgress';
import {TagRow} from './TagRow';

const MAX_ROW_COUNT = 3;

/** The entry to the Tag scene, and the pending tags that are closest to acceptance. */
export function ArticleTags({articleId}: {articleId: string}) {
  const navigation = useNavigation();
  const {currentData: tagList, error} = useListArticleTagsQuery({articleId});
  const topics = tagList ? listPendingTopics(tagList) : [];

  // A saved article stays readable after the server has pruned it.
  if (isNotFoundError(error)) {
    return null;
  }
  return (
    <Card>
      <LinkRow
        icon="tag-outline"
        label={translate('tags.entry.label')}
        description={translate(
          `tags.entry.${topics.length > 0 ? 'pendingDescription' : 'description'}`,
        )}
        onPress={() => navigation.navigate('TagArticle', {articleId})}
      />
      {tagList &&
        topics.slice(0, MAX_ROW_COUNT).map(topic => (
          <Fragment key={topic.id}>
            <Divider />
            <TagRow articleId={articleId} tagList={tagList} topic={topic} />
          </Fragment>
        ))}
    </Card>
  );
}
