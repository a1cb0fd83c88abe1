import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';
import {SignedOutState} from 'features/sign-in/SignedOutState';
import {translate} from 'i18n';
import {ForbiddenState} from './ForbiddenState';
import {QueueContent} from './QueueContent';

export function ModerationQueueScene() {
  const member = useAppSelector(selectCurrentMember);
  return (
    <Screen>
      <ScreenHeader title={translate('moderation.title')} />
      {!member && (
        <SignedOutState message={translate('moderation.signedOut')} />
      )}
      {member?.role === 'member' && <ForbiddenState />}
      {member?.role === 'moderator' && <QueueContent />}
    </Screen>
  );
}
