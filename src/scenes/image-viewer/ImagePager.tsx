import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';
import {usePager} from './usePager';
import {ZoomableImage} from './ZoomableImage';

interface ImagePagerProps {
  urls: string[];
  initialIndex: number;
}

export function ImagePager({urls, initialIndex}: ImagePagerProps) {
  const {index, pageSize, scrollToPage, scrollViewProps} = usePager(
    urls.length,
    initialIndex,
  );
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function showImage(imageIndex: number): void {
    setZoomedIndex(null);
    scrollToPage(imageIndex);
  }

  function describeImage(imageIndex: number): string {
    return translate('community.photos.label', {
      number: imageIndex + 1,
      total: urls.length,
    });
  }

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        testID="image-pager"
        scrollEnabled={zoomedIndex !== index}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        style={styles.pager}
        {...scrollViewProps}>
        {urls.map((url, imageIndex) => (
          <ZoomableImage
            key={url}
            url={url}
            label={describeImage(imageIndex)}
            pageSize={pageSize}
            isZoomed={zoomedIndex === imageIndex}
            onZoomChange={isZoomed =>
              setZoomedIndex(isZoomed ? imageIndex : null)
            }
          />
        ))}
      </ScrollView>
      <View style={styles.controls}>
        {urls.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={translate('community.photos.previous')}
              disabled={index === 0}
              style={styles.button}
              onPress={() => showImage(index - 1)}
            />
            <Text variant="label" color="bodyText" aria-live="polite">
              {describeImage(index)}
            </Text>
            <IconButton
              icon="chevron-right"
              label={translate('community.photos.next')}
              disabled={index === urls.length - 1}
              style={styles.button}
              onPress={() => showImage(index + 1)}
            />
          </>
        )}
      </View>
    </>
  );
}
