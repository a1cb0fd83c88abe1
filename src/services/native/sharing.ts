import Share from 'react-native-share';
import type {Sharing} from '../sharing';

export const nativeSharing: Sharing = {
  async shareLink(title, url) {
    await Share.open({title, subject: title, url, failOnCancel: false});
  },
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
