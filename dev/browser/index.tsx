import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
