import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Post} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {formatNumber, translate} from 'i18n';
import {AuthorByline} from '../AuthorByline';
import {ImageGrid} from '../ImageGrid';
import {LinkedArticle} from '../LinkedArticle';
import {PollView} from '../PollView';
import {describePoll} from '../PollView/pollStatus';
import {PostText} from './PostText';
import {styles} from './styles';
import {usePostVoting} from './usePostVoting';

interface PostContentProps {
  post: Post;
  /** Shows the whole text instead of an excerpt. */
  isExpanded?: boolean;
  /** Called by the comment count and by the excerpt. */
  onOpenThread: () => void;
  onMore: (post: Post) => void;
}

/** A post with its working controls, in a Community card or at the top of Post detail. */
export function PostContent({
  post: confirmedPost,
  isExpanded = false,
  onOpenThread,
  onMore,
}: PostContentProps) {
  const navigation = useNavigation();
  const now = useServerTime();
  const {post, canVote, voteForOption, toggleUpvote} =
    usePostVoting(confirmedPost);
  const [article] = useUnblockedItems(
    post.linkedArticle ? [post.linkedArticle] : undefined,
  );

  return (
    <View
      role="article"
      aria-label={post.title || translate('community.byline.removed')}
      style={styles.post}>
      <View>
        <AuthorByline
          item={post}
          moreLabel={translate('community.post.more')}
          onMore={() => onMore(post)}
        />
        <PostText post={post} isExpanded={isExpanded} onPress={onOpenThread} />
      </View>
      {post.imageUrls.length > 0 && (
        <ImageGrid
          urls={post.imageUrls}
          onPressImage={initialIndex =>
            navigation.navigate('ImageViewer', {postId: post.id, initialIndex})
          }
        />
      )}
      {article && <LinkedArticle articleId={article.id} article={article} />}
      {post.poll && (
        <PollView
          // A recycled card must not keep another poll's revealed results.
          key={post.id}
          poll={post.poll}
          now={now}
          canVote={canVote}
          hasChangeHint={isExpanded}
          onVote={voteForOption}
        />
      )}
      <View style={styles.footer}>
        {post.status !== 'deleted' && (
          <Chip
            role="checkbox"
            aria-label={translate('community.post.upvoteLabel', {
              count: post.score,
            })}
            label={formatNumber(post.score)}
            leading={
              <Icon
                name={
                  post.hasUpvoted ? 'arrow-up-bold' : 'arrow-up-bold-outline'
                }
                size={18}
                color={post.hasUpvoted ? 'text' : 'bodyText'}
              />
            }
            isSelected={post.hasUpvoted}
            disabled={!canVote}
            onPress={toggleUpvote}
          />
        )}
        <Chip
          aria-label={translate('community.post.commentCount', {
            count: post.commentCount,
          })}
          label={formatNumber(post.commentCount)}
          leading={<Icon name="comment-outline" size={18} color="bodyText" />}
          onPress={onOpenThread}
        />
        {post.poll && (
          <Text variant="caption" color="mutedText" style={styles.pollSummary}>
            {describePoll(post.poll, now)}
          </Text>
        )}
      </View>
    </View>
  );
}
