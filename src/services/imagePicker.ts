/** A picked photo in the app's own storage. It can be persisted, and outlives a restart. */
export interface LocalImage {
  fileName: string;
}

/** A file as `FormData` accepts it: React Native reads one from its URI. */
export type FormFile = Blob | {uri: string; name: string; type: string};

export interface ImagePicker {
  /** Opens the photo library. The result is empty if the user cancels. */
  pickImages(maxCount: number): Promise<LocalImage[]>;
  /** Never persist the result: iOS moves the app's directory at each update. */
  getImageUri(image: LocalImage): string;
  loadFormFile(image: LocalImage): Promise<FormFile>;
  deleteImage(image: LocalImage): Promise<void>;
  deleteAllImages(): Promise<void>;
}
