import {useDependencies} from 'services/DependenciesContext';
import type {LocalImage} from 'services/imagePicker';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

interface ImagePickerActions {
  /** The result is empty after a cancel, and after a failure, which shows a toast. */
  pickImages: (maxCount: number) => Promise<LocalImage[]>;
  getImageUri: (image: LocalImage) => string;
  /** Call this once no draft refers to `images`. */
  deleteImages: (images: LocalImage[]) => void;
}

export function useImagePicker(): ImagePickerActions {
  const {imagePicker} = useDependencies();
  return {
    async pickImages(maxCount) {
      try {
        return await imagePicker.pickImages(maxCount);
      } catch {
        showToast(translate('account.media.pickFailed'));
        return [];
      }
    },
    getImageUri: image => imagePicker.getImageUri(image),
    deleteImages(images) {
      // A file that cannot be deleted only occupies storage until the next sign-out.
      Promise.allSettled(images.map(image => imagePicker.deleteImage(image)));
    },
  };
}
