import {NotFoundState} from 'features/query-state/NotFoundState';
import {translate} from 'i18n';

export function MemberNotFoundState() {
  return (
    <NotFoundState
      title={translate('profile.member.notFound.title')}
      message={translate('profile.member.notFound.message')}
    />
  );
}
