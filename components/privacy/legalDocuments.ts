import { getServices } from '@/lib/services';
import { t } from '@/locales';

/** The terms and the privacy policy, if this build has their addresses. */
export function listLegalDocuments(): { title: string; url: string }[] {
  const { termsUrl = '', privacyPolicyUrl = '' } = getServices().addresses;
  return [
    { title: t('privacy.terms'), url: termsUrl },
    { title: t('privacy.policy'), url: privacyPolicyUrl },
  ].filter(({ url }) => url !== '');
}
