import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from 'components/Gradient';
import {Picture} from 'components/Picture';
import {selectArtwork} from 'utils/artwork';
import type {TopicHeaderProps} from '.';
import {styles} from './styles';

const HEIGHT_BELOW_STATUS_BAR = 176;

/** A tournament's court, or a glow for any other topic. */
export function TopicBackground({topic, tournament}: TopicHeaderProps) {
  const insets = useSafeAreaInsets();
  const style = [
    styles.background,
    {height: insets.top + HEIGHT_BELOW_STATUS_BAR},
  ];

  if (topic.type !== 'tournament') {
    return (
      <View style={style}>
        <Gradient name="glow" direction="fromTopRight" />
      </View>
    );
  }
  const surface = tournament?.surface ?? topic.surface;
  return (
    <Picture
      artwork={selectArtwork(topic.id, surface, 'overhead')}
      style={style}>
      <Gradient name="headerScrim" direction="vertical" />
    </Picture>
  );
}
