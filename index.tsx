import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { readBuildConfig } from '@/services/buildConfig';
import { createPhoneServices } from '@/services/phoneServices';

const services = createPhoneServices(readBuildConfig());

registerRootComponent(() => <App services={services} />);
