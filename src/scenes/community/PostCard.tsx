import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Card} from 'components/Card';
import type {Post} from 'data/api/generated/client';
import {PostContent} from 'features/posts/PostContent';
import {styles} from './styles';

interface PostCardProps {
  post: Post;
  onMore: (post: Post) => void;
}

export const PostCard = memo(function PostCardView({
  post,
  onMore,
}: PostCardProps) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <PostContent
        post={post}
        onOpenThread={() =>
          navigation.navigate('PostDetail', {postId: post.id})
        }
        onMore={onMore}
      />
    </Card>
  );
});
