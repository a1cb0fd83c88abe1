import type {ComponentType} from 'react';

export interface WebViewProps {
  url: string;
  /** The page's accessible name. */
  title: string;
  onLoad(): void;
  onError(): void;
}

export type WebViewComponent = ComponentType<WebViewProps>;
