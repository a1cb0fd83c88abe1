import type {ImagePicker, LocalImage} from 'services/imagePicker';

export class FakeImagePicker implements ImagePicker {
  /** How many photos the user selects next. Zero is a cancel. */
  selectionCount = 1;
  readonly storedFileNames = new Set<string>();
  private pickedCount = 0;

  async pickImages(maxCount: number) {
    return Array.from({length: Math.min(this.selectionCount, maxCount)}, () => {
      const fileName = `photo-${++this.pickedCount}.jpg`;
      this.storedFileNames.add(fileName);
      return {fileName};
    });
  }

  getImageUri({fileName}: LocalImage) {
    return `file:///images/${fileName}`;
  }

  async loadFormFile(image: LocalImage) {
    return {
      uri: this.getImageUri(image),
      name: image.fileName,
      type: 'image/jpeg',
    };
  }

  async deleteImage({fileName}: LocalImage) {
    this.storedFileNames.delete(fileName);
  }

  async deleteAllImages() {
    this.storedFileNames.clear();
  }
}
