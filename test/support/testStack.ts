import { DEFAULT_WEB_PORT, getPorts } from '@/dev/ports';
import { parseWebPort } from '@/dev/stack/portChecks';

const DEFAULT_TEST_PORT = 8181;

/** With `TEST_STACK=dev`, tests use the stack of a running `npm run dev` instead of starting one. */
export const USES_DEV_STACK = process.env.TEST_STACK === 'dev';

const defaultPort = USES_DEV_STACK ? DEFAULT_WEB_PORT : DEFAULT_TEST_PORT;

export const TEST_PORTS = getPorts(parseWebPort('TEST_PORT', process.env.TEST_PORT ?? String(defaultPort)));

/** The last of the 20 ports that a stack reserves. */
export const RELEASE_WEB_PORT = TEST_PORTS.web + 19;
