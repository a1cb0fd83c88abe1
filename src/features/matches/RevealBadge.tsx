import {StatusBadge} from 'components/StatusBadge';
import {translate} from 'i18n';

/** Replaces a masked score. The control around it handles the tap. */
export function RevealBadge() {
  return (
    <StatusBadge
      icon="eye-outline"
      label={translate('scores.spoilerFree.reveal')}
    />
  );
}
