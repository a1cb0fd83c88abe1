import type {RootStackParamList} from 'types/navigation';

const LINK_PATTERN = /^changeover:\/\/(\w+)\/([\w-]+)\/?(?:[?#].*)?$/;

type LinkedRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** Returns the route of `changeover://<type>/<id>`, or null for any other URL. */
export function parseDeepLink(url: string): LinkedRoute | null {
  const [, type, id = ''] = LINK_PATTERN.exec(url) ?? [];
  switch (type) {
    case 'article':
      return {name: 'Article', params: {articleId: id}};
    case 'match':
      return {name: 'MatchDetail', params: {matchId: id}};
    case 'post':
      return {name: 'PostDetail', params: {postId: id}};
    case 'topic':
      return {name: 'TopicDetail', params: {topicId: id}};
    default:
      return null;
  }
}
