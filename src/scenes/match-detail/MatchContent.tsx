import {ScrollView} from 'react-native';
import {RefreshControl} from 'components/RefreshControl';
import type {Match} from 'data/api/generated/client';
import {ReconnectingBanner} from 'features/matches/ReconnectingBanner';
import {RevealCard} from 'features/matches/RevealCard';
import {useMatchDisplay} from 'features/matches/useMatchDisplay';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {HeadToHeadCard} from './HeadToHeadCard';
import {MatchDetailSkeleton} from './MatchDetailSkeleton';
import {MatchHero} from './MatchHero';
import {RelatedArticles} from './RelatedArticles';
import {SetBySetCard} from './SetBySetCard';
import {styles} from './styles';
import type {MatchDetailViewModel} from './useMatchDetailViewModel';

export function MatchContent({
  match,
  detail,
  query,
  refresh,
  spoilerMask,
}: MatchDetailViewModel & {match: Match}) {
  const display = useMatchDisplay(match);
  return (
    <>
      <OfflineBanner />
      <ReconnectingBanner />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
          />
        }>
        <MatchHero display={display} />
        {spoilerMask.isMasked ? (
          <RevealCard
            message={translate('scores.spoilerFree.maskedMessage')}
            buttonLabel={translate('scores.spoilerFree.revealMatch')}
            onReveal={spoilerMask.revealMatch}
          />
        ) : (
          <>
            <SetBySetCard display={display} />
            {detail && <HeadToHeadCard detail={detail} />}
          </>
        )}
        {detail ? (
          <RelatedArticles detail={detail} />
        ) : (
          <QueryFallback
            isCompact
            query={query}
            skeleton={<MatchDetailSkeleton />}
          />
        )}
      </ScrollView>
    </>
  );
}
