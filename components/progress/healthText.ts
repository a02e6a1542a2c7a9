import { Platform } from 'react-native';

import { t } from '@/locales';

/** Values for `t` that name this phone's health store, and say where its permission is. */
export function getHealthStoreText(): { store: string; path: string } {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return { store: t(`health.store.${platform}`), path: t(`health.path.${platform}`) };
}
