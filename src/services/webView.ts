import type {ComponentType, Ref} from 'react';

export interface WebPage {
  url: string;
  title: string;
  canGoBack: boolean;
}

export interface WebViewHandle {
  goBack(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  url: string;
  /** The page's accessible name. */
  title: string;
  /** `progress` runs from 0 to 1 for each page. */
  onProgress(progress: number): void;
  onNavigate(page: WebPage): void;
  onError(): void;
}

/** Shows a web page, and follows only its http and https links. */
export type WebViewComponent = ComponentType<WebViewProps>;
