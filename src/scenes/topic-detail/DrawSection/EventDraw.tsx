import {useMemo, type ReactNode} from 'react';
import {Text} from 'components/Text';
import type {GetDrawApiArg} from 'data/api/generated/client';
import {useGetDrawQuery} from 'data/api/scoresApi';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {useLiveMatches} from 'features/matches/useLiveMatches';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {StateContainer} from '../StateContainer';
import {Bracket} from './Bracket';
import {listRoundMatches} from './drawRules';
import {DrawSkeleton} from './DrawSkeleton';
import {styles} from './styles';

interface EventDrawProps extends GetDrawApiArg {
  emptyState: ReactNode;
}

export function EventDraw({
  tournamentId,
  eventType,
  emptyState,
}: EventDrawProps) {
  const query = useGetDrawQuery({tournamentId, eventType});
  const draw = query.currentData;
  const matches = useMemo(() => draw?.rounds.flatMap(listRoundMatches), [draw]);
  useLiveMatches(matches, query.refetch, {tournamentIds: [tournamentId]});

  if (!draw) {
    return (
      <StateContainer>
        <QueryFallback query={query} skeleton={<DrawSkeleton />} />
      </StateContainer>
    );
  }
  if (draw.rounds.length === 0) {
    return emptyState;
  }
  return (
    <>
      <ReconnectingBanner />
      <Bracket key={draw.rounds.length} rounds={draw.rounds} />
      {draw.isProvisional && (
        <Text variant="caption" color="mutedText" style={styles.note}>
          {translate('topicDetail.draw.provisional')}
        </Text>
      )}
    </>
  );
}
