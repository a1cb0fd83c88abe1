import {useState} from 'react';
import {View} from 'react-native';
import {Spinner} from 'components/Spinner';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useDependencies} from 'services/DependenciesContext';
import type {MediaPlayerProps} from 'services/videoPlayers';
import {styles} from './styles';

/** Plays a file or stream. In the background it pauses, until the user resumes it. */
export function MediaPlayback(
  props: Pick<MediaPlayerProps, 'url' | 'onError'>,
) {
  const {MediaPlayer} = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);
  const [isPaused, setPaused] = useState(false);
  const [isBuffering, setBuffering] = useState(true);

  if (!isForeground && !isPaused) {
    setPaused(true);
  }

  return (
    <>
      <MediaPlayer
        {...props}
        isPaused={isPaused}
        onPlay={() => setPaused(false)}
        onBufferingChange={setBuffering}
      />
      {isBuffering && (
        <View style={[styles.centeredFill, styles.bufferingOverlay]}>
          <View style={styles.circle}>
            <Spinner color="text" />
          </View>
        </View>
      )}
    </>
  );
}
