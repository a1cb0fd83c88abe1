import {Flag} from 'components/Flag';
import type {TopicSummary} from 'types/topic';

/** The flag on a player's chip. Renders nothing for any other topic. */
export function TopicFlag({topic}: {topic: TopicSummary}) {
  const hasFlag = topic.type === 'player' && topic.country !== null;
  return hasFlag && <Flag country={topic.country} width={18} />;
}
