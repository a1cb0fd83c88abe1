import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Article} from 'data/api/generated/client';
import {resolveVideoSource} from '../videoSource';
import {EmbeddedPlayback} from './EmbeddedPlayback';
import {MediaPlayback} from './MediaPlayback';
import {PlaybackError} from './PlaybackError';
import {useViewportExit} from './useViewportExit';

interface ActivePlayerProps {
  item: Article;
  onStop: () => void;
}

export function ActivePlayer({item, onStop}: ActivePlayerProps) {
  const navigation = useNavigation();
  const viewRef = useViewportExit(onStop);
  const [hasFailed, setFailed] = useState(false);
  const source = hasFailed ? null : resolveVideoSource(item.videoUrl);

  function openPage(url: string): void {
    navigation.navigate('Browser', {url, title: item.title});
  }

  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      {source?.type === 'media' && (
        <MediaPlayback url={source.url} onError={() => setFailed(true)} />
      )}
      {source?.type === 'embed' && (
        <EmbeddedPlayback
          html={source.html}
          title={item.title}
          onOpenLink={openPage}
          onError={() => setFailed(true)}
          onStop={onStop}
        />
      )}
      {!source && (
        <PlaybackError
          onRetry={hasFailed ? () => setFailed(false) : undefined}
          onOpenOriginal={() => openPage(item.url)}
        />
      )}
    </View>
  );
}
