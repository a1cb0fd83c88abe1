import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {getErrorMessage} from 'data/api/errors';
import type {Discussion} from 'data/api/generated/client';
import {useGetArticleDiscussionQuery} from 'data/api/postsApi';
import {showToast} from 'utils/toast';

interface ArticleDiscussion {
  commentCount: number;
  /** True while `openDiscussion` waits for the server. */
  isOpening: boolean;
  openDiscussion: () => void;
}

/** "Discuss" opens the post about the article's cluster, or else a new post that links the article. */
export function useDiscussArticle(articleId: string): ArticleDiscussion {
  const navigation = useNavigation();
  const [isOpening, setOpening] = useState(false);
  const {currentData: discussion, refetch} = useGetArticleDiscussionQuery(
    {articleId},
    {refetchOnMountOrArgChange: true},
  );

  function navigateToDiscussion({postId}: Discussion) {
    if (postId) {
      navigation.navigate('PostDetail', {postId});
    } else {
      navigation.navigate('PostEditor', {linkedArticleId: articleId});
    }
  }

  async function fetchAndOpenDiscussion() {
    setOpening(true);
    const {data, error} = await refetch();
    setOpening(false);
    if (!data) {
      showToast(getErrorMessage(error));
    } else if (navigation.isFocused()) {
      navigateToDiscussion(data);
    }
  }

  return {
    commentCount: discussion?.commentCount ?? 0,
    isOpening,
    openDiscussion: () =>
      discussion ? navigateToDiscussion(discussion) : fetchAndOpenDiscussion(),
  };
}
