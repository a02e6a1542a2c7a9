/// <reference types="expo/types/metro-require" />

// Matches `asyncRoutes` in app.config.js. Metro needs the mode as a literal.
export const routeContext = __DEV__
  ? require.context('../app', true, /\.tsx$/)
  : require.context('../app', true, /\.tsx$/, 'lazy');

/** Fetches every route's chunk, so that each screen still opens after the browser goes offline. */
export function preloadRoutes(): void {
  void Promise.allSettled(routeContext.keys().map((key) => routeContext(key)));
}
