export interface ContentFilter {
  followedTopicIds: string[];
  blockedTopicIds: string[];
  blockedSourceIds: string[];
}

/** Follows and blocks travel in headers, because a query string would reach access logs. */
export function buildContentFilterHeaders(
  filter: ContentFilter,
): Record<string, string> {
  return {
    'X-Followed-Topic-Ids': filter.followedTopicIds.join(','),
    'X-Blocked-Topic-Ids': filter.blockedTopicIds.join(','),
    'X-Blocked-Source-Ids': filter.blockedSourceIds.join(','),
  };
}
