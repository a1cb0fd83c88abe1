import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {MemberNotFoundState} from 'features/members/MemberNotFoundState';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {BadgesContent} from './BadgesContent';
import {BadgesSkeleton} from './BadgesSkeleton';
import {useBadgesViewModel} from './useBadgesViewModel';

export function BadgesScene({route}: SceneProps<'Badges'>) {
  const {member, query} = useBadgesViewModel(route.params.memberId);
  return (
    <Screen>
      <ScreenHeader title={translate('profile.badges.title')} />
      <OfflineBanner />
      {member?.badges ? (
        <BadgesContent member={member} badges={member.badges} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<BadgesSkeleton />}
          notFound={<MemberNotFoundState />}
        />
      )}
    </Screen>
  );
}
