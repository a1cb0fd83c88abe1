import type {SectionProps} from '../sections';
import {usePlayerMatches, useTournamentMatches} from '../useTopicMatches';
import {MatchList} from './MatchList';

export function PlayerMatchesSection({topicId, onSelectSection}: SectionProps) {
  const topicMatches = usePlayerMatches(topicId);
  return (
    <MatchList
      {...topicMatches}
      onSelectSection={onSelectSection}
      hasTournamentName
    />
  );
}

export function TournamentMatchesSection({
  topicId,
  onSelectSection,
}: SectionProps) {
  const topicMatches = useTournamentMatches(topicId);
  return <MatchList {...topicMatches} onSelectSection={onSelectSection} />;
}
