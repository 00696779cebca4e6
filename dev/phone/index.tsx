import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { readBuildConfig } from '@/services/buildConfig';
import { createPhoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/services';

import { createPhoneBilling } from './phoneBilling';
import { getDevApiUrl } from '../fakes/app/devApiUrl';
import { createFakeMaps } from '../fakes/app/fakeMaps';

const { hostUri, extra } = Constants.expoConfig ?? {};
const apiUrl = getDevApiUrl(new URL(`http://${hostUri}`).hostname);
const phoneServices = createPhoneServices({ ...readBuildConfig(), apiUrl });

const services: Services = {
  ...phoneServices,
  billing: createPhoneBilling(),
  maps: extra?.hasMapKey[Platform.OS] ? phoneServices.maps : createFakeMaps(),
};

registerRootComponent(() => <App services={services} />);
