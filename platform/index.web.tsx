import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices(location.origin);

registerRootComponent(() => <App services={services} />);
