import { router } from 'expo-router';

import { openAddress } from '@/components/privacy/openAddress';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { getServices } from '@/lib/services';
import { t } from '@/locales';

export function SupportSection() {
  const { supportEmail } = getServices().addresses;
  return (
    <Section title={t('privacy.supportSection')}>
      <ListGroup>
        <ListRow
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          onPress={() => router.push('/your-data')}
        />
        {supportEmail ? (
          <ListRow
            title={t('privacy.support')}
            subtitle={supportEmail}
            onPress={() => openAddress(`mailto:${supportEmail}`)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
