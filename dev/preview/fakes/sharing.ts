import type {Sharing} from 'services/sharing';
import {showToast} from 'utils/toast';

/** Shows what a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareLink: async (_title, url) => showToast(`Shared: ${url}`),
  shareText: async message => showToast(`Shared: ${message}`),
};
