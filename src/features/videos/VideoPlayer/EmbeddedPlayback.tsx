import {useEffect} from 'react';
import {selectIsForeground} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {useDependencies} from 'services/DependenciesContext';
import type {EmbeddedPlayerProps} from 'services/videoPlayers';
import {EMBED_ERROR_MESSAGE} from '../videoSource';

interface EmbeddedPlaybackProps extends Omit<
  EmbeddedPlayerProps,
  'baseUrl' | 'onMessage'
> {
  onStop: () => void;
}

/** Plays a YouTube video. YouTube's terms forbid an overlay and playback in the background. */
export function EmbeddedPlayback({onStop, ...props}: EmbeddedPlaybackProps) {
  const {EmbeddedPlayer, deviceInfo} = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) {
      onStop();
    }
  }, [isForeground, onStop]);

  return (
    <EmbeddedPlayer
      {...props}
      // Without this origin as its Referer, the player shows error 153.
      baseUrl={`https://${deviceInfo.getApplicationId().toLowerCase()}`}
      onMessage={message => message === EMBED_ERROR_MESSAGE && props.onError()}
    />
  );
}
