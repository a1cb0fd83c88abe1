import {useState} from 'react';
import {IconButton} from 'components/IconButton';
import {MenuRow} from 'components/MenuRow';
import type {MemberProfile} from 'data/api/generated/client';
import {MemberActionSheets} from 'features/moderation/MemberActionSheets';
import type {MemberSheetName} from 'features/moderation/MemberActionSheets/types';
import {useMemberBlock} from 'features/posts/useMemberBlock';
import {useRequireSignIn} from 'features/sign-in/useRequireSignIn';
import {translate} from 'i18n';

/** The header's "more" button and its sheets. */
export function MemberMenu({member}: {member: MemberProfile}) {
  const [openSheet, setOpenSheet] = useState<MemberSheetName | null>(null);
  const requireSignIn = useRequireSignIn();
  const {blockMember} = useMemberBlock();
  const name = member.displayName;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={translate('profile.member.more', {name})}
        onPress={() => setOpenSheet('menu')}
      />
      <MemberActionSheets
        member={member}
        openSheet={openSheet}
        setOpenSheet={setOpenSheet}>
        <MenuRow
          icon="flag-outline"
          label={translate('community.report.titles.profile')}
          description={translate('community.actions.reportDescription')}
          onPress={() => {
            setOpenSheet(null);
            requireSignIn(() => setOpenSheet('report'));
          }}
        />
        {!member.isBlocked && (
          <MenuRow
            icon="account-cancel-outline"
            label={translate('community.memberBlock.block', {name})}
            description={translate('community.memberBlock.description')}
            isDestructive
            onPress={() => {
              setOpenSheet(null);
              blockMember(member);
            }}
          />
        )}
      </MemberActionSheets>
    </>
  );
}
