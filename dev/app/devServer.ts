import '@expo/metro-runtime';

import { getPorts } from '../ports';

// On a phone, Expo's runtime sets `location` to the dev server that the bundle came from.
export const devHost = window.location.hostname;
export const devPorts = getPorts(Number(window.location.port));
