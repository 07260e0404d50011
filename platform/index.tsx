import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { loadCrashReporter } from './loadCrashReporter';
import { createPhoneServices } from './phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}".`);
}

const services = { ...createPhoneServices(apiUrl), crashReporter: loadCrashReporter() };

registerRootComponent(() => <App services={services} />);
