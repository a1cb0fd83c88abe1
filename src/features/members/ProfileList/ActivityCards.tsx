import {memo} from 'react';
import {Text} from 'components/Text';
import type {MemberComment, Post} from 'data/api/generated/client';
import {translate} from 'i18n';
import {ActivityCardLayout} from './ActivityCardLayout';

interface CardProps<Item> {
  item: Item;
  onMore: (item: Item) => void;
}

export const PostCard = memo(function PostCardView({
  item,
  onMore,
}: CardProps<Post>) {
  return (
    <ActivityCardLayout
      item={item}
      postId={item.id}
      caption={
        <Text variant="overline" color="mutedText">
          {translate(`community.types.${item.type}`)}
        </Text>
      }
      text={item.title}
      textVariant="subheading"
      details={[
        translate('profile.activity.upvoteCount', {count: item.score}),
        translate('community.post.commentCount', {count: item.commentCount}),
      ]}
      moreLabel={translate('community.post.more')}
      onMore={() => onMore(item)}
    />
  );
});

export const CommentCard = memo(function CommentCardView({
  item,
  onMore,
}: CardProps<MemberComment>) {
  return (
    <ActivityCardLayout
      item={item}
      postId={item.postId}
      caption={
        <Text variant="captionBold" color="mutedText" numberOfLines={1}>
          {item.postTitle
            ? translate('profile.activity.commentContext', {
                title: item.postTitle,
              })
            : translate('profile.activity.commentWithoutPost')}
        </Text>
      }
      text={item.body}
      textVariant="body"
      moreLabel={translate('community.comments.more')}
      onMore={() => onMore(item)}
    />
  );
});
