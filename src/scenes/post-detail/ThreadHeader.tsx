import {View} from 'react-native';
import {Divider} from 'components/Divider';
import {Icon} from 'components/Icon';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import type {CommentSort, Post} from 'data/api/generated/client';
import {PostContent} from 'features/posts/PostContent';
import {translate} from 'i18n';
import {styles} from './styles';

interface ThreadHeaderProps {
  post: Post;
  sort: CommentSort;
  onToggleSort: () => void;
  onComment: () => void;
  onMore: (post: Post) => void;
}

function HiddenPostNotice({isOwn}: Pick<Post, 'isOwn'>) {
  return (
    <View style={styles.hiddenNotice}>
      <Icon name="eye-off-outline" color="warning" />
      <View style={styles.hiddenNoticeTexts}>
        <Text variant="label" color="warning">
          {translate('community.post.hiddenTitle')}
        </Text>
        <Text variant="bodySmall" color="bodyText">
          {translate(
            `community.post.hiddenMessages.${isOwn ? 'own' : 'other'}`,
          )}
        </Text>
      </View>
    </View>
  );
}

export function ThreadHeader({
  post,
  sort,
  onToggleSort,
  onComment,
  onMore,
}: ThreadHeaderProps) {
  const sortAction = {
    label: translate(`community.comments.sorts.${sort}`),
    onPress: onToggleSort,
  };
  return (
    <>
      <View style={styles.post}>
        {post.status === 'hidden' && <HiddenPostNotice isOwn={post.isOwn} />}
        <PostContent
          post={post}
          isExpanded
          onOpenThread={onComment}
          onMore={onMore}
        />
      </View>
      <Divider />
      <View style={styles.section}>
        <SectionHeader
          title={translate('community.comments.title')}
          action={post.commentCount > 1 ? sortAction : undefined}
        />
      </View>
    </>
  );
}
