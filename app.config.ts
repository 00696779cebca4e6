import 'tsx/cjs';

import { baseConfig } from './config/baseConfig';

export default baseConfig;
