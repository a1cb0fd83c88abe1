import {memo} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import type {Comment} from 'data/api/generated/client';
import {AuthorByline} from 'features/posts/AuthorByline';
import {Notice} from 'features/posts/Notice';
import {translate} from 'i18n';
import {styles} from './styles';

interface CommentRowProps {
  comment: Comment;
  isPostAuthor: boolean;
  onMore: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRowView({
  comment,
  isPostAuthor,
  onMore,
}: CommentRowProps) {
  const isHidden = comment.status === 'hidden';
  return (
    <View style={styles.comment}>
      <AuthorByline
        item={comment}
        isPostAuthor={isPostAuthor}
        moreLabel={translate('community.comments.more')}
        onMore={() => onMore(comment)}
      />
      <View style={styles.commentBody}>
        <Text color={isHidden ? 'mutedText' : 'bodyText'}>{comment.body}</Text>
        {isHidden && (
          <Notice
            icon="eye-off-outline"
            color="warning"
            message={translate(
              `community.hidden.${comment.isOwn ? 'own' : 'other'}`,
            )}
          />
        )}
      </View>
    </View>
  );
});
