import {View} from 'react-native';
import {Touchable} from 'components/Touchable';
import {MediaImage} from 'features/media/MediaImage';
import {translate} from 'i18n';
import {styles} from './styles';

/** The image indexes in each column, by image count. */
const COLUMNS_BY_COUNT: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

interface ImageGridProps {
  urls: string[];
  onPressImage: (index: number) => void;
}

export function ImageGrid({urls, onPressImage}: ImageGridProps) {
  const cells = urls.map((url, index) => (
    <Touchable
      key={index}
      aria-label={translate('community.photos.label', {
        number: index + 1,
        total: urls.length,
      })}
      style={styles.cell}
      onPress={() => onPressImage(index)}>
      <MediaImage url={url} style={styles.cell} />
    </Touchable>
  ));

  return (
    <View style={[styles.grid, urls.length === 2 && styles.singleRow]}>
      {COLUMNS_BY_COUNT[urls.length]?.map((indexes, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {indexes.map(index => cells[index])}
        </View>
      ))}
    </View>
  );
}
