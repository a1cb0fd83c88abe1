/** The memory and disk cache of downloaded images. */
export interface ImageCache {
  clearImages(): Promise<void>;
}
