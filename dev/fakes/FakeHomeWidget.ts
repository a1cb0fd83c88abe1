import type {HomeWidget, WidgetSettings} from 'services/widget/homeWidget';
import type {Unsubscribe} from 'types/subscription';

export class FakeHomeWidget implements HomeWidget {
  settings: WidgetSettings | null = null;
  private readonly listeners = new Set<() => void>();

  async saveSettings(settings: WidgetSettings): Promise<void> {
    this.settings = settings;
    this.listeners.forEach(listener => listener());
  }

  addListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
