import {getErrorMessage} from 'data/api/errors';
import type {ArticleTagList} from 'data/api/generated/client';
import {useApplyTagMutation} from 'data/api/tagsApi';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {showToast} from 'utils/toast';
import {getTagProgress} from './tagProgress';

function describeResult(tagList: ArticleTagList, topic: TopicSummary): string {
  const {status, memberCount} = getTagProgress(tagList, topic.id);
  return status === 'assigned'
    ? translate('tags.accepted', {name: topic.name})
    : translate('tags.applied', {
        count: tagList.requiredMemberCount - memberCount,
      });
}

/** `applyTag` prompts a reader to sign in first, and ends in a toast. */
export function useApplyTag(articleId: string, topic: TopicSummary) {
  const requireSignIn = useRequireSignIn();
  const [sendTag, {isLoading}] = useApplyTagMutation();

  async function submitTag() {
    const {data: tagList, error} = await sendTag({
      applyTagRequest: {articleId, topicId: topic.id},
    });
    showToast(
      tagList ? describeResult(tagList, topic) : getErrorMessage(error),
    );
  }

  return {isApplying: isLoading, applyTag: () => requireSignIn(submitTag)};
}
