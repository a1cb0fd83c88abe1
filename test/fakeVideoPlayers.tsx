import {View} from 'react-native';
import type {
  EmbeddedPlayerProps,
  MediaPlayerProps,
} from 'services/videoPlayers';

export function FakeMediaPlayer(props: MediaPlayerProps) {
  return <View testID="media-player" {...props} />;
}

export function FakeEmbeddedPlayer(props: EmbeddedPlayerProps) {
  return <View testID="embedded-player" {...props} />;
}
