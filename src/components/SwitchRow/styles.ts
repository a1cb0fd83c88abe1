import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
export const ACTIVE_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.mutedText,
  },
  activeThumb: {backgroundColor: colors.text},
});
