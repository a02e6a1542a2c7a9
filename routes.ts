/// <reference types="expo/types/metro-require" />

export const routeContext = require.context('./app', true, /\.tsx$/);
