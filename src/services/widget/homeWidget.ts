import type {JSX} from 'react';
import type {Widget} from 'data/api/generated/client';
import type {TimeFormat} from 'utils/dates';

/** What a widget needs to refresh while the app is closed. WidgetStore.swift decodes it too. */
export interface WidgetSettings {
  /** The absolute URL of `GET /widget`. */
  url: string;
  headers: Record<string, string>;
  /** A widget shows a stored response only if it was requested under the current key. */
  snapshotKey: string;
  /** The location's time zone. With null, a widget follows the phone's. */
  timeZone: string | null;
}

export interface HomeWidget {
  /** Stores `settings` and refreshes every widget on the home screen. */
  saveSettings(settings: WidgetSettings): Promise<void>;
}

export interface WidgetViewProps {
  /** Null if no response is stored for the current settings. */
  content: Widget | null;
  /** The height that the launcher allots, in dp. */
  height: number;
  now: number;
  timeFormat: TimeFormat;
}

/** The layout of the Android widget. It renders to an image, so it cannot use hooks. */
export type WidgetView = (props: WidgetViewProps) => JSX.Element;
