import {ScrollView, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {MediaImage} from 'features/media/MediaImage';
import {translate} from 'i18n';
import {styles} from './styles';
import {usePager} from './usePager';

interface ImagePagerProps {
  urls: string[];
  initialIndex: number;
}

export function ImagePager({urls, initialIndex}: ImagePagerProps) {
  const {index, pageSize, scrollToPage, scrollViewProps} = usePager(
    urls.length,
    initialIndex,
  );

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
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        style={styles.pager}
        {...scrollViewProps}>
        {urls.map((url, imageIndex) => (
          <MediaImage
            key={url}
            url={url}
            label={describeImage(imageIndex)}
            contentFit="contain"
            style={[styles.page, pageSize]}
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
              onPress={() => scrollToPage(index - 1)}
            />
            <Text variant="label" color="bodyText" aria-live="polite">
              {describeImage(index)}
            </Text>
            <IconButton
              icon="chevron-right"
              label={translate('community.photos.next')}
              disabled={index === urls.length - 1}
              style={styles.button}
              onPress={() => scrollToPage(index + 1)}
            />
          </>
        )}
      </View>
    </>
  );
}
