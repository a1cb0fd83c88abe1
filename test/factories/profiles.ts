import type {Badge, MemberProfile} from 'data/api/generated/client';
import {OTHER_MEMBER} from './posts';

export function createBadge(overrides: Partial<Badge> = {}): Badge {
  return {
    id: 'long-rally',
    name: 'Long Rally',
    description: '50 comments',
    rule: 'comment_count',
    threshold: 50,
    progress: 31,
    earnedAt: null,
    ...overrides,
  };
}

export const EARNED_BADGE = createBadge({
  id: 'first-serve',
  name: 'First Serve',
  description: 'First post',
  rule: 'post_count',
  threshold: 1,
  progress: 1,
  earnedAt: '2027-01-25T10:00:00Z',
});

export function createMemberProfile(
  overrides: Partial<MemberProfile> = {},
): MemberProfile {
  return {
    ...OTHER_MEMBER,
    createdAt: '2026-03-14T09:00:00Z',
    badges: [EARNED_BADGE, createBadge()],
    postCount: 9,
    commentCount: 31,
    isBlocked: false,
    suspendedUntil: null,
    ...overrides,
  };
}
