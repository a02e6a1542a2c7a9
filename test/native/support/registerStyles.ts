import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Loads the app's Tailwind classes into NativeWind's native runtime, as its Metro transformer does. */
export function registerStyles() {
  setupAllComponents();
  registerCSS(process.env.NATIVE_TEST_CSS, { inlineRem: 16 });
}
