import type {Badge} from 'data/api/generated/client';
import {formatNumber, translate} from 'i18n';

export const FEATURED_BADGE_COUNT = 4;

interface BadgeGroups {
  /** Most recently earned first. */
  earned: Badge[];
  /** Closest to its threshold first, then the lowest threshold. */
  inProgress: Badge[];
}

export function getProgressRatio({progress, threshold}: Badge): number {
  return Math.min(progress / threshold, 1);
}

export function groupBadges(badges: Badge[]): BadgeGroups {
  const getEarnedTime = (badge: Badge) => Date.parse(badge.earnedAt ?? '');
  return {
    earned: badges
      .filter(badge => badge.earnedAt)
      .sort((first, second) => getEarnedTime(second) - getEarnedTime(first)),
    inProgress: badges
      .filter(badge => !badge.earnedAt)
      .sort(
        (first, second) =>
          getProgressRatio(second) - getProgressRatio(first) ||
          first.threshold - second.threshold,
      ),
  };
}

/** Half are earned and half in progress, unless one group has too few. */
export function selectFeaturedBadges(badges: Badge[]): Badge[] {
  const {earned, inProgress} = groupBadges(badges);
  const earnedCount = Math.max(
    FEATURED_BADGE_COUNT / 2,
    FEATURED_BADGE_COUNT - inProgress.length,
  );
  return [...earned.slice(0, earnedCount), ...inProgress].slice(
    0,
    FEATURED_BADGE_COUNT,
  );
}

/** "31 of 50". */
export function formatBadgeProgress({progress, threshold}: Badge): string {
  return translate('profile.badges.progress', {
    progress: formatNumber(progress),
    threshold: formatNumber(threshold),
  });
}

/** The badge as one phrase, for screen readers. */
export function describeBadge(badge: Badge): string {
  return translate(
    `profile.badges.${badge.earnedAt ? 'earnedLabel' : 'progressLabel'}`,
    {
      name: badge.name,
      description: badge.description,
      progress: formatBadgeProgress(badge),
    },
  );
}
