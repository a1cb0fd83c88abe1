import {IconButton} from 'components/IconButton';
import type {Match} from 'data/api/generated/client';
import {useMatchDisplay} from 'features/matches/useMatchDisplay';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import {showToast} from 'utils/toast';

/** Shares the score as text, which works without the app. A masked score is left out. */
export function ShareMatchButton({match}: {match: Match}) {
  const {sharing} = useDependencies();
  const {description} = useMatchDisplay(match);

  function shareMatch() {
    sharing
      .shareText(description)
      .catch(() => showToast(translate('news.actions.shareFailed')));
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={translate('scores.detail.share')}
      onPress={shareMatch}
    />
  );
}
