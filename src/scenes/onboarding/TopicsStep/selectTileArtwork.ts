import type {ImageAsset} from 'assets';
import type {TopicSummary} from 'types/topic';
import {selectArtwork} from 'utils/artwork';

const SUBJECTS = ['overhead', 'stadium', 'racket', 'ball'] as const;

/** The first tile of a surface shows its court, and later ones cycle through the other subjects. */
export function selectTileArtwork(
  {id, surface}: TopicSummary,
  previousTopics: TopicSummary[],
): ImageAsset {
  const repeatCount = previousTopics.filter(
    topic => topic.surface === surface,
  ).length;
  return selectArtwork(id, surface, SUBJECTS[repeatCount % SUBJECTS.length]);
}
