import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import {MediaImage} from 'features/media/MediaImage';
import {styles} from './styles';

const MAX_SCALE = 3;

interface ZoomableImageProps {
  url: string;
  label: string;
  pageSize: {width: number; height: number};
  /** A change to false restores the original scale. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One page of the viewer. A pinch or double tap zooms the photo, and a drag then moves it. */
export function ZoomableImage({
  url,
  label,
  pageSize,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [aspectRatio, setAspectRatio] = useState<number>();
  // The frame bounds a drag, so it must be no larger than the photo.
  const frameSize = aspectRatio
    ? fitContainer(aspectRatio, pageSize)
    : pageSize;

  useEffect(() => {
    if (!isZoomed) {
      zoomRef.current?.reset();
    }
  }, [isZoomed]);

  function handleGestureEnd(): void {
    onZoomChange((zoomRef.current?.getState().scale ?? 1) > 1);
  }

  return (
    <View style={[styles.page, pageSize]}>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        panEnabled={isZoomed}
        onGestureEnd={handleGestureEnd}>
        <MediaImage
          url={url}
          label={label}
          contentFit="contain"
          allowDownscaling={false}
          style={[styles.image, frameSize]}
          onLoad={({source}) => setAspectRatio(source.width / source.height)}
        />
      </ResumableZoom>
    </View>
  );
}
