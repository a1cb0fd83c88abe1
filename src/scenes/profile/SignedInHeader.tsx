import {useNavigation} from '@react-navigation/native';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {LinkRow} from 'components/LinkRow';
import {SegmentedControl} from 'components/SegmentedControl';
import {Skeleton} from 'components/Skeleton';
import type {StoredMember} from 'data/redux/account/slice';
import {FeaturedBadges} from 'features/badges/FeaturedBadges';
import {FeaturedBadgesSkeleton} from 'features/badges/FeaturedBadges/FeaturedBadgesSkeleton';
import {ProfileCard} from 'features/members/ProfileCard';
import {SuspensionNotice} from 'features/members/SuspensionNotice';
import {translate} from 'i18n';
import {ModerationQueueLink} from './ModerationQueueLink';
import {PROFILE_SECTIONS, type ProfileSection} from './sections';

interface SignedInHeaderProps {
  member: StoredMember;
  isLoading: boolean;
  section: ProfileSection;
  onSectionChange: (section: ProfileSection) => void;
}

export function SignedInHeader({
  member,
  isLoading,
  section,
  onSectionChange,
}: SignedInHeaderProps) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('EditProfile');

  return (
    <>
      <ProfileCard
        member={member}
        action={
          <IconButton
            icon="pencil-outline"
            size={20}
            color="bodyText"
            label={translate('profile.edit')}
            onPress={openEditor}
          />
        }
      />
      <SuspensionNotice member={member} />
      {member.hasGeneratedName && (
        <Card>
          <LinkRow
            icon="account-edit-outline"
            label={translate('profile.chooseName.label')}
            description={translate('profile.chooseName.description')}
            onPress={openEditor}
          />
        </Card>
      )}
      {member.role === 'moderator' && <ModerationQueueLink />}
      {member.badges && (
        <FeaturedBadges memberId={member.id} badges={member.badges} />
      )}
      {!member.badges && isLoading && (
        <Skeleton>
          <FeaturedBadgesSkeleton />
        </Skeleton>
      )}
      <SegmentedControl
        options={PROFILE_SECTIONS.map(value => ({
          value,
          label: translate(`profile.sections.${value}`),
        }))}
        value={section}
        onChange={onSectionChange}
      />
    </>
  );
}
