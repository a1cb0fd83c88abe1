import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useId} from 'react';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectIsPlayerActive,
  startPlayback,
  stopPlayback,
} from 'data/redux/playback/slice';

interface Playback {
  isActive: boolean;
  startPlayer: () => void;
  stopPlayer: () => void;
}

/** A player stops when another starts, when its scene loses focus and when its row is recycled. */
export function usePlayback(videoId: string): Playback {
  const dispatch = useAppDispatch();
  // Several scenes can show one video, and a list reuses one component for several videos.
  const playerId = `${useId()}:${videoId}`;
  const isActive = useAppSelector(state =>
    selectIsPlayerActive(state, playerId),
  );
  const stopPlayer = useCallback(() => {
    dispatch(stopPlayback(playerId));
  }, [dispatch, playerId]);

  useFocusEffect(
    useCallback(
      () => (isActive ? stopPlayer : undefined),
      [isActive, stopPlayer],
    ),
  );

  return {
    isActive,
    startPlayer: () => dispatch(startPlayback(playerId)),
    stopPlayer,
  };
}
