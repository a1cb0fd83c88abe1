import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';

/** Returns the names of the first player in `topics` and of the next one on the same tour. */
export function selectExamplePlayers(topics: TopicSummary[]): {
  player: string;
  opponent: string;
} {
  const [player, ...otherPlayers] = topics.filter(
    ({type}) => type === 'player',
  );
  const opponent = otherPlayers.find(
    ({id, tourTopicId}) =>
      id !== player?.id && tourTopicId === player?.tourTopicId,
  );
  return player && opponent
    ? {player: player.shortName, opponent: opponent.shortName}
    : {
        player: translate('onboarding.notifications.examples.defaultPlayer'),
        opponent: translate(
          'onboarding.notifications.examples.defaultOpponent',
        ),
      };
}
