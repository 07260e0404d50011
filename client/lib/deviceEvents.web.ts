import { onlineManager } from '@tanstack/react-query';

/** react-query listens to the browser's events by default, but assumes that it starts online. */
export function connectDeviceEvents(): void {
  onlineManager.setOnline(navigator.onLine);
}
