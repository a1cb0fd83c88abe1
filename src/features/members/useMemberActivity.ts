import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {flattenPages} from 'data/api/pagination';
import {
  useListMemberCommentPagesInfiniteQuery,
  useListMemberPostPagesInfiniteQuery,
} from 'data/api/postsApi';
import type {ProfileRow} from './ProfileList';

export const ACTIVITY_SECTIONS = ['posts', 'comments'] as const;

export type ActivitySection = (typeof ACTIVITY_SECTIONS)[number];

// Other members' upvotes, comments and reports invalidate nothing on this phone.
const QUERY_OPTIONS = {refetchOnMountOrArgChange: true};

/** Loads a member's posts or comments, or nothing without `selection`. `rows` is undefined until loaded. */
export function useMemberActivity(
  selection: {memberId: string; section: ActivitySection} | null,
) {
  const postsQuery = useListMemberPostPagesInfiniteQuery(
    selection?.section === 'posts' ? selection.memberId : skipToken,
    QUERY_OPTIONS,
  );
  const commentsQuery = useListMemberCommentPagesInfiniteQuery(
    selection?.section === 'comments' ? selection.memberId : skipToken,
    QUERY_OPTIONS,
  );
  const postPages = postsQuery.currentData?.pages;
  const commentPages = commentsQuery.currentData?.pages;

  const postRows = useMemo<ProfileRow[] | undefined>(
    () =>
      postPages && flattenPages(postPages).map(item => ({type: 'post', item})),
    [postPages],
  );
  const commentRows = useMemo<ProfileRow[] | undefined>(
    () =>
      commentPages &&
      flattenPages(commentPages).map(item => ({type: 'comment', item})),
    [commentPages],
  );

  return selection?.section === 'comments'
    ? {rows: commentRows, query: commentsQuery}
    : {rows: postRows, query: postsQuery};
}
