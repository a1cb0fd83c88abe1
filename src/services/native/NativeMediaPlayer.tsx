import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Video} from 'react-native-video';
import type {MediaPlayerProps} from '../videoPlayers';

export function NativeMediaPlayer({
  url,
  isPaused,
  onPlay,
  onBufferingChange,
  onError,
}: MediaPlayerProps) {
  const source = useMemo(() => ({uri: url}), [url]);
  return (
    <Video
      controls
      source={source}
      paused={isPaused}
      resizeMode="contain"
      // Playback starts only on a tap, so it has sound in silent mode too.
      ignoreSilentSwitch="ignore"
      style={StyleSheet.absoluteFill}
      onPlaybackStateChanged={({isPlaying}) => isPlaying && onPlay()}
      onBuffer={({isBuffering}) => onBufferingChange(isBuffering)}
      onReadyForDisplay={() => onBufferingChange(false)}
      onError={onError}
    />
  );
}
