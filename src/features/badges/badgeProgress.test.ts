import {createBadge} from 'test/factories/profiles';
import {selectFeaturedBadges} from './badgeProgress';

const EARNED = [1, 2, 3, 4].map(day =>
  createBadge({id: `day-${day}`, earnedAt: `2027-01-0${day}T10:00:00Z`}),
);
const IN_PROGRESS = [10, 40, 20, 30].map(progress =>
  createBadge({id: `progress-${progress}`, progress}),
);

test.each([
  {
    name: 'the two latest and the two closest',
    badges: [...IN_PROGRESS, ...EARNED],
    expectedIds: ['day-4', 'day-3', 'progress-40', 'progress-30'],
  },
  {
    name: 'the closest when none is earned',
    badges: IN_PROGRESS,
    expectedIds: ['progress-40', 'progress-30', 'progress-20', 'progress-10'],
  },
  {
    name: 'more earned badges when one is left in progress',
    badges: [...EARNED, ...IN_PROGRESS.slice(0, 1)],
    expectedIds: ['day-4', 'day-3', 'day-2', 'progress-10'],
  },
  {
    name: 'the lowest threshold first when progress is equal',
    badges: [100, 1].map(threshold =>
      createBadge({id: `threshold-${threshold}`, progress: 0, threshold}),
    ),
    expectedIds: ['threshold-1', 'threshold-100'],
  },
])('features $name', ({badges, expectedIds}) => {
  expect(selectFeaturedBadges(badges).map(({id}) => id)).toEqual(expectedIds);
});
