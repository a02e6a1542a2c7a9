import './clearCloudEnvironment';

import { createFunctions } from '@/functions/src/createFunctions';

import { readDevClock } from './devClock';
import { createMediaStorageStandIn } from './mediaStorage';
import { pushStandIn } from './push';

// `startEmulators` sets this. It is unset while the CLI loads this module only to list its functions.
const uploadsDirectory = process.env.UPLOADS_DIRECTORY;

module.exports = createFunctions({
  clock: readDevClock,
  mediaStorage: uploadsDirectory ? createMediaStorageStandIn(uploadsDirectory) : undefined,
  push: pushStandIn,
});
