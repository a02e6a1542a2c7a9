/// <reference types="expo/types/metro-require" />

export const routeContext = require.context('../app', true, /\.tsx$/);

/** A phone's bundle already holds every route. */
export function preloadRoutes(): void {}
