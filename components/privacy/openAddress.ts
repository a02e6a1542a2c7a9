import { Linking } from 'react-native';

import { t } from '@/locales';
import { showToast } from '@/stores/toast.store';

/** Opens `url` in another app. If the phone has none for it, she is shown the address. */
export function openAddress(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({
      kind: 'error',
      title: t('privacy.linkFailedTitle'),
      body: t('privacy.linkFailedMessage', { address: url.replace('mailto:', '') }),
    }),
  );
}
