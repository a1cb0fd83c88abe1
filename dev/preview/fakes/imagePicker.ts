import type {ImagePicker, LocalImage} from 'services/imagePicker';

const STORAGE_KEY_PREFIX = 'preview:image:';
// localStorage holds about 5 MB in total.
const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;

function selectFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = isMultiple;
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function storeImage(file: File): Promise<LocalImage> {
  const bitmap = await createImageBitmap(file);
  const longSide = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_SIDE_PIXELS / longSide);
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  const fileName = `${crypto.randomUUID()}.jpg`;
  localStorage.setItem(
    STORAGE_KEY_PREFIX + fileName,
    canvas.toDataURL('image/jpeg', JPEG_QUALITY),
  );
  return {fileName};
}

function getImageUri({fileName}: LocalImage): string {
  return localStorage.getItem(STORAGE_KEY_PREFIX + fileName) ?? '';
}

/** Picks with the browser's file dialog, and stores each image as a data URL. */
export const browserImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const files = await selectFiles(maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(storeImage));
  },
  getImageUri,
  loadFormFile: async image => (await fetch(getImageUri(image))).blob(),
  deleteImage: async ({fileName}) =>
    localStorage.removeItem(STORAGE_KEY_PREFIX + fileName),
  deleteAllImages: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORAGE_KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key)),
};
