import {hasResult} from 'features/matches/matchRules';
import {hasEarlierResult} from 'features/matches/spoilerRules';
import {PlayerMatchesMask} from '../PlayerMatchesMask';
import type {SectionProps} from '../sections';
import {usePlayerMatches, useTournamentMatches} from '../useTopicMatches';
import {MatchList} from './MatchList';

export function PlayerMatchesSection({topicId, onSelectSection}: SectionProps) {
  const topicMatches = usePlayerMatches(topicId);
  return (
    <PlayerMatchesMask matches={topicMatches.matches}>
      <MatchList
        {...topicMatches}
        onSelectSection={onSelectSection}
        hasTournamentName
      />
    </PlayerMatchesMask>
  );
}

export function TournamentMatchesSection({
  topicId,
  onSelectSection,
}: SectionProps) {
  const topicMatches = useTournamentMatches(topicId);
  const results = topicMatches.matches?.filter(hasResult) ?? [];
  return (
    <MatchList
      {...topicMatches}
      isLaterRound={match => hasEarlierResult(match, results)}
      onSelectSection={onSelectSection}
    />
  );
}
