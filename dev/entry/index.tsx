import { App } from '@/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createPhoneServices } from '../../platform/phoneServices';
import { createPrintingCrashReporter } from '../standIns/printingCrashReporter';

// The API runs on the machine that served the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const services = {
  ...createPhoneServices(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`),
  crashReporter: createPrintingCrashReporter(),
};

registerRootComponent(() => <App services={services} />);
