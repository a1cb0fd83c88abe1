import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {MemberNotFoundState} from 'features/members/MemberNotFoundState';
import {ActivitySkeleton} from 'features/members/ProfileList/ActivitySkeleton';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {MemberContent} from './MemberContent';
import {MemberMenu} from './MemberMenu';
import {useMemberProfileViewModel} from './useMemberProfileViewModel';

export function MemberProfileScene({route}: SceneProps<'MemberProfile'>) {
  const viewModel = useMemberProfileViewModel(route.params.memberId);
  const {member} = viewModel;

  return (
    <Screen>
      <ScreenHeader
        title={translate('common.profile')}
        actions={member && !viewModel.isOwn && <MemberMenu member={member} />}
      />
      <OfflineBanner />
      {member ? (
        <MemberContent member={member} viewModel={viewModel} />
      ) : (
        <QueryFallback
          query={viewModel.query}
          skeleton={<ActivitySkeleton hasHeader />}
          notFound={<MemberNotFoundState />}
        />
      )}
    </Screen>
  );
}
