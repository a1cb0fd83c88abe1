import {StyleSheet} from 'react-native';
import {AVATAR_SIZE} from 'features/posts/AuthorByline/styles';
import {
  colors,
  opacities,
  radii,
  SCREEN_MARGIN,
  spacing,
  TOUCH_TARGET_SIZE,
} from 'theme';

export const styles = StyleSheet.create({
  post: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  section: {gap: spacing.md, paddingHorizontal: SCREEN_MARGIN},
  hiddenNotice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningFill,
  },
  hiddenNoticeTexts: {flex: 1, gap: 2},
  comment: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md},
  commentBody: {gap: spacing.xs, paddingLeft: AVATAR_SIZE + spacing.sm},
  commentBox: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  closedCommentBox: {paddingVertical: spacing.lg},
  inputRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  disabledInput: {opacity: opacities.disabled},
  sendButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  enabledSendButton: {backgroundColor: colors.primary},
});
