import { createBackend } from '@/dev/backend/createBackend';

import { TEST_PORTS } from './testStack';

export const backend = createBackend(TEST_PORTS.web);
