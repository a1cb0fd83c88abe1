import {Directory, File, Paths} from 'expo-file-system';
import {launchImageLibrary} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';
import type {ImagePicker, LocalImage} from '../imagePicker';
import {deleteIfExists} from './files';

// The server scales an upload to this size, so more pixels would only slow the upload.
const MAX_SIDE_PIXELS = 1920;

const imageDirectory = new Directory(Paths.document, 'picked-images');

function getFile({fileName}: LocalImage): File {
  return new File(imageDirectory, fileName);
}

/** The picker writes to a temporary directory, which the system can empty at any time. */
async function storeImage(temporaryUri: string): Promise<LocalImage> {
  const file = new File(temporaryUri);
  const image = {fileName: `${createUuid()}${file.extension}`};
  imageDirectory.create({idempotent: true});
  await file.move(getFile(image));
  return image;
}

export const nativeImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      // Together these make iOS convert HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.8,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
    }
    // Pickers before Android 13 can ignore `selectionLimit`.
    const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
    return Promise.all(uris.map(storeImage));
  },
  getImageUri: image => getFile(image).uri,
  async loadFormFile(image) {
    const {uri, name, type} = getFile(image);
    return {uri, name, type};
  },
  deleteImage: image => deleteIfExists(getFile(image)),
  deleteAllImages: () => deleteIfExists(imageDirectory),
};
