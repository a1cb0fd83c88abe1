import type {IconName} from 'components/Icon';

const ICONS_BY_TOPIC_ID: Record<string, IconName> = {
  'mens-tour': 'gender-male',
  'womens-tour': 'gender-female',
  'challenger-tour': 'stairs-up',
  'itf-world-tennis-tour': 'earth',
  'anti-doping': 'test-tube',
  betting: 'dice-multiple',
  coaching: 'whistle',
  'college-tennis': 'school',
  doubles: 'account-multiple',
  equipment: 'tennis',
  injuries: 'bandage',
  juniors: 'sprout',
  'on-this-day': 'calendar-star',
  'prize-money': 'cash-multiple',
  rankings: 'podium',
  retirements: 'hand-wave',
  'tennis-fashion': 'tshirt-crew',
  'wheelchair-tennis': 'wheelchair-accessibility',
};

/** Returns the icon of a tour or theme. */
export function getTopicIcon(topicId: string): IconName {
  return ICONS_BY_TOPIC_ID[topicId] ?? 'pound';
}
