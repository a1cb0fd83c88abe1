import type {PropsWithChildren} from 'react';
import type {Match} from 'data/api/generated/client';
import {hasResult} from 'features/matches/matchRules';
import {RevealCard} from 'features/matches/RevealCard';
import {useSpoilerMask} from 'features/matches/useSpoilerMask';
import {translate} from 'i18n';

function ResultMask({result, children}: PropsWithChildren<{result: Match}>) {
  const {isMasked, revealMatch} = useSpoilerMask(result.id);
  return isMasked ? (
    <RevealCard
      message={translate('topicDetail.maskedMatches.message')}
      buttonLabel={translate('topicDetail.maskedMatches.reveal')}
      onReveal={revealMatch}
    />
  ) : (
    children
  );
}

/**
 * Replaces `children` while the latest result in `matches` is masked, because a next match
 * reveals a win and its absence reveals a loss.
 */
export function PlayerMatchesMask({
  matches,
  children,
}: PropsWithChildren<{matches: Match[] | undefined}>) {
  const latestResult = matches?.find(hasResult);
  return latestResult ? (
    <ResultMask result={latestResult}>{children}</ResultMask>
  ) : (
    children
  );
}
