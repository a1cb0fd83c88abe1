import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {artwork} from 'assets';
import {Gradient} from 'components/Gradient';
import {Picture} from 'components/Picture';
import {styles} from './styles';

const MIN_HEIGHT = 150;

/** Fills the space under a form, unless a small screen or the keyboard leaves too little. */
export function CourtPicture() {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={styles.courtPicture}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_HEIGHT && (
        <Picture artwork={artwork.hard.stadium} style={StyleSheet.absoluteFill}>
          <Gradient name="edgeScrim" direction="vertical" />
        </Picture>
      )}
    </View>
  );
}
