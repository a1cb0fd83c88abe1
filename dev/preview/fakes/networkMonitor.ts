import {FakeNetworkMonitor} from '../../fakes/FakeNetworkMonitor';

export function createBrowserNetworkMonitor(): FakeNetworkMonitor {
  const monitor = new FakeNetworkMonitor();
  monitor.setOnline(navigator.onLine);
  window.addEventListener('online', () => monitor.setOnline(true));
  window.addEventListener('offline', () => monitor.setOnline(false));
  return monitor;
}
