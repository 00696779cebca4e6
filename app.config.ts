// Expo transpiles this file alone; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import { createAppConfig } from './config/appConfig';

export default createAppConfig(process.env);
