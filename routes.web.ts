/// <reference types="expo/types/metro-require" />

import { createLazyComponent } from './components/ui/layout/createLazyComponent';

// Inline requires would register these two for preloading only at their first render.
import './components/ui/calendar/MonthCalendar';
import './components/ui/charts/Chart';

// The layouts and Today are in the entry chunk, and every other screen has its own. The router's
// `asyncRoutes` would load each nested layout in turn, with a Suspense delay of 300 ms for each.
const entryRoutes = require.context('./app', true, /(_layout|\(member\)\/\(tabs\)\/index)\.tsx$/);
const lazyRoutes = require.context(
  './app',
  true,
  /^(?!.*(_layout|\(member\)\/\(tabs\)\/index)\.tsx$).*\.tsx$/,
  'lazy',
);

const lazyModules = new Map(
  lazyRoutes.keys().map((key) => [key, { default: createLazyComponent(() => lazyRoutes(key)) }]),
);

export const routeContext = Object.assign((key: string) => lazyModules.get(key) ?? entryRoutes(key), {
  keys: () => [...entryRoutes.keys(), ...lazyRoutes.keys()],
});
