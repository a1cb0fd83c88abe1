import {useState} from 'react';
import {EmptyState} from 'components/EmptyState';
import {FilterChips} from 'components/FilterChips';
import type {MatchEventType} from 'data/api/generated/client';
import {useGetCurrentEditionQuery} from 'data/api/scoresApi';
import {formatEventType, formatShortEventType} from 'features/matches/labels';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {buildEmptyState, type SectionProps} from '../sections';
import {StateContainer} from '../StateContainer';
import {DrawSkeleton} from './DrawSkeleton';
import {EventDraw} from './EventDraw';

function formatChipLabel(eventType: MatchEventType): string {
  // The short labels of the men's and women's doubles are equal.
  return eventType.endsWith('singles')
    ? formatShortEventType(eventType)
    : formatEventType(eventType);
}

export function DrawSection({topicId, onSelectSection}: SectionProps) {
  const query = useGetCurrentEditionQuery({topicId});
  const [selection, setSelection] = useState<MatchEventType>();

  if (!query.currentData) {
    return (
      <StateContainer>
        <QueryFallback query={query} skeleton={<DrawSkeleton />} />
      </StateContainer>
    );
  }
  const {tournament, drawEventTypes} = query.currentData;
  const eventType = selection ?? drawEventTypes[0];
  const emptyState = (
    <StateContainer>
      <EmptyState
        {...buildEmptyState('draw', 'readNews', () => onSelectSection('news'))}
      />
    </StateContainer>
  );

  if (!tournament || !eventType) {
    return emptyState;
  }
  return (
    <>
      <FilterChips
        options={drawEventTypes.map(value => ({
          value,
          label: formatChipLabel(value),
        }))}
        value={eventType}
        onChange={setSelection}
      />
      <EventDraw
        // Each event opens at its own current round.
        key={`${tournament.id}:${eventType}`}
        tournamentId={tournament.id}
        eventType={eventType}
        emptyState={emptyState}
      />
    </>
  );
}
