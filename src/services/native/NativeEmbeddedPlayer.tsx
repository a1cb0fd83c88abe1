import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {colors} from 'theme';
import type {EmbeddedPlayerProps} from '../videoPlayers';

const styles = StyleSheet.create({
  player: {backgroundColor: colors.background},
});

export function NativeEmbeddedPlayer({
  html,
  baseUrl,
  title,
  onMessage,
  onOpenLink,
  onError,
}: EmbeddedPlayerProps) {
  return (
    <WebView
      source={{html, baseUrl}}
      aria-label={title}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onOpenWindow={event => onOpenLink(event.nativeEvent.targetUrl)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
