import {useState} from 'react';
import {useUploadImageMutation} from 'data/api/mediaApi';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppStore} from 'data/redux/hooks';
import {useDependencies} from 'services/DependenciesContext';
import type {LocalImage} from 'services/imagePicker';

type ProgressByFileName = Record<string, number | undefined>;

interface ImageUploader {
  /** Returns the URLs in order, or rejects with a `RequestError`. A retry skips finished uploads. */
  uploadImages: (images: LocalImage[]) => Promise<string[]>;
  /** The fraction sent of each image, while `uploadImages` runs. */
  progressByFileName: ProgressByFileName;
}

export function useImageUpload(): ImageUploader {
  const {imagePicker} = useDependencies();
  const store = useAppStore();
  const [sendImage] = useUploadImageMutation();
  const [uploadedUrls] = useState(() => new Map<string, string>());
  const [progressByFileName, setProgress] = useState<ProgressByFileName>({});

  function reportProgress({fileName}: LocalImage, progress: number) {
    setProgress(current => ({...current, [fileName]: progress}));
  }

  async function uploadImage(image: LocalImage): Promise<string> {
    const {url} = await sendImage({
      file: await imagePicker.loadFormFile(image),
      onProgress: progress => reportProgress(image, progress),
    }).unwrap();
    return url;
  }

  async function uploadImages(images: LocalImage[]): Promise<string[]> {
    const memberId = selectCurrentMember(store.getState())?.id;
    const urls: string[] = [];
    images.forEach(image => reportProgress(image, 0));
    try {
      for (const image of images) {
        // The server attaches an upload only to a record of its uploader.
        const cacheKey = `${memberId}/${image.fileName}`;
        const url = uploadedUrls.get(cacheKey) ?? (await uploadImage(image));
        uploadedUrls.set(cacheKey, url);
        reportProgress(image, 1);
        urls.push(url);
      }
      return urls;
    } finally {
      setProgress({});
    }
  }

  return {uploadImages, progressByFileName};
}
