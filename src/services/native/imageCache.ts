import {Image} from 'expo-image';
import type {ImageCache} from '../imageCache';

export const nativeImageCache: ImageCache = {
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
