// Lets this file import other TypeScript.
import 'tsx/cjs';

import { createAppConfig } from '../plugins/appConfig';

export default createAppConfig(null);
