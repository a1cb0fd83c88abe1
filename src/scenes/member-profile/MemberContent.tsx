import {EmptyState} from 'components/EmptyState';
import {SegmentedControl} from 'components/SegmentedControl';
import type {MemberProfile} from 'data/api/generated/client';
import {FeaturedBadges} from 'features/badges/FeaturedBadges';
import {ProfileCard} from 'features/members/ProfileCard';
import {ProfileList} from 'features/members/ProfileList';
import {ActivitySkeleton} from 'features/members/ProfileList/ActivitySkeleton';
import {SuspensionNotice} from 'features/members/SuspensionNotice';
import {ACTIVITY_SECTIONS} from 'features/members/useMemberActivity';
import {useMemberBlock} from 'features/posts/useMemberBlock';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {MemberProfileViewModel} from './useMemberProfileViewModel';

interface MemberContentProps {
  member: MemberProfile;
  viewModel: MemberProfileViewModel;
}

function ActivityFallback({
  member,
  viewModel: {activity, section},
}: MemberContentProps) {
  const {unblockMember} = useMemberBlock();
  if (member.isBlocked) {
    return (
      <EmptyState
        isCompact
        icon="account-cancel-outline"
        title={translate('profile.member.blocked.title')}
        message={translate('profile.member.blocked.message')}
        action={{
          label: translate('topics.unblock'),
          onPress: () => unblockMember(member),
        }}
      />
    );
  }
  if (!activity.rows) {
    return (
      <QueryFallback
        isCompact
        query={activity.query}
        skeleton={<ActivitySkeleton />}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="forum-outline"
      title={translate(`profile.empty.${section}.title`)}
      message={translate(`profile.member.empty.${section}`, {
        name: member.displayName,
      })}
    />
  );
}

export function MemberContent({member, viewModel}: MemberContentProps) {
  return (
    <ProfileList
      rows={member.isBlocked ? [] : viewModel.activity.rows}
      refresh={viewModel.refresh}
      pagination={viewModel.pagination}
      fallback={<ActivityFallback member={member} viewModel={viewModel} />}
      header={
        <>
          <ProfileCard member={member} />
          <SuspensionNotice member={member} />
          {!member.isBlocked && (
            <>
              <FeaturedBadges memberId={member.id} badges={member.badges} />
              <SegmentedControl
                options={ACTIVITY_SECTIONS.map(value => ({
                  value,
                  label: translate(`profile.sections.${value}`),
                }))}
                value={viewModel.section}
                onChange={viewModel.setSection}
              />
            </>
          )}
        </>
      }
    />
  );
}
