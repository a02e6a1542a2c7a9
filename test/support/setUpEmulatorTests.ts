import { setEmulatorEnvironment } from '@/dev/backend/environment';

import { TEST_PORTS } from './testStack';

setEmulatorEnvironment(TEST_PORTS);

// A call may have to wait for the emulator to start a functions worker.
jest.setTimeout(60_000);
