import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from '../../platform/browserServices';
import { BrowserReminders } from '../standIns/browserReminders';
import { NotificationToasts } from '../standIns/NotificationToasts';
import { createPrintingCrashReporter } from '../standIns/printingCrashReporter';

// The port is unset when the API server itself serves an export of this entry.
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? location.port;
const reminders = new BrowserReminders();
const services = {
  ...createBrowserServices(`http://${location.hostname}:${apiPort}`),
  reminders,
  crashReporter: createPrintingCrashReporter(),
};

// For browser tests and the console: `reminders.setPermission('denied')`, `reminders.listPending()`.
Object.assign(window, { reminders });

registerRootComponent(() => (
  <>
    <App services={services} />
    <NotificationToasts reminders={reminders} />
  </>
));
