import './clearCloudEnvironment';

import { createFunctions } from '@/functions/src/createFunctions';

import { readDevClock } from './devClock';

module.exports = createFunctions({ clock: readDevClock });
