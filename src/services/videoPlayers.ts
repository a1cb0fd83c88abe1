import type {ComponentType} from 'react';

export interface MediaPlayerProps {
  /** A media file or stream. */
  url: string;
  isPaused: boolean;
  /** Playback started, or the user resumed it with the player's controls. */
  onPlay(): void;
  onBufferingChange(isBuffering: boolean): void;
  onError(): void;
}

/** Fills its parent and shows the platform's controls, full screen included. */
export type MediaPlayerComponent = ComponentType<MediaPlayerProps>;

export interface EmbeddedPlayerProps {
  html: string;
  /** The origin of `html`, which the embedded page receives as its Referer. */
  baseUrl: string;
  /** The player's accessible name. */
  title: string;
  /** Receives what `html` passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  onOpenLink(url: string): void;
  onError(): void;
}

/** Fills its parent with a publisher's web player. */
export type EmbeddedPlayerComponent = ComponentType<EmbeddedPlayerProps>;
