import type {ModerationItem, TextSnapshot} from 'data/api/generated/client';
import {OTHER_MEMBER} from './posts';

export function createTextSnapshot(
  overrides: Partial<TextSnapshot> = {},
): TextSnapshot {
  return {
    title: 'Two finals tickets',
    body: 'Message me fast.',
    pollOptions: [],
    ...overrides,
  };
}

/** By default, a visible post whose text has not changed since its two reports. */
export function createModerationItem(
  overrides: Partial<ModerationItem> = {},
): ModerationItem {
  const currentText = overrides.currentText ?? createTextSnapshot();
  return {
    targetType: 'post',
    targetId: 'post-1',
    postId: 'post-1',
    author: {...OTHER_MEMBER, suspendedUntil: null},
    currentText,
    reportedTexts: [currentText],
    imageUrls: [],
    hiddenAt: null,
    reportedAt: '2027-01-27T10:00:00Z',
    reportCount: 2,
    reasons: [{reason: 'Spam or advertising', reportCount: 2}],
    ...overrides,
  };
}
