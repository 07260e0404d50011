import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from '../../platform/browserServices';
import { MemoryReminders } from '../standIns/memoryReminders';

// The port is unset when the API server itself serves an export of this entry.
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? location.port;
const reminders = new MemoryReminders();
const services = { ...createBrowserServices(`http://${location.hostname}:${apiPort}`), reminders };

registerRootComponent(() => <App services={services} />);
