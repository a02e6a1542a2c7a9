import { getPhotoContext } from '@/components/photos/photoText';
import { ExportButton } from '@/components/privacy/ExportButton';
import { listLegalDocuments } from '@/components/privacy/legalDocuments';
import { openAddress } from '@/components/privacy/openAddress';
import { getHealthStoreText } from '@/components/progress/healthText';
import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { useAuthStore } from '@/stores/auth.store';

const STORED_DATA_KEYS = ['account', 'answers', 'activity', 'progress', 'community', 'staffNotes'] as const;
const READER_KEYS = ['staff', 'cover', 'members', 'connections', 'operator'] as const;

function listStoredDataTexts(): string[] {
  const texts = STORED_DATA_KEYS.map((key) => t(`privacy.stored.${key}`, getPhotoContext()));
  return hasService('health') ? [...texts, t('privacy.stored.health', getHealthStoreText())] : texts;
}

export default function YourDataScreen() {
  const isSignedIn = useAuthStore((auth) => auth.user !== null);
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />} footer={isSignedIn && <ExportButton />}>
      <Text>{t('privacy.intro')}</Text>
      <Section title={t('privacy.stored.title')}>
        <TextList items={listStoredDataTexts()} />
      </Section>
      <Section title={t('privacy.readers.title')}>
        <ListGroup>
          {READER_KEYS.map((key) => (
            <ListRow
              key={key}
              title={t(`privacy.readers.${key}.title`)}
              subtitle={t(`privacy.readers.${key}.text`, getPhotoContext())}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('privacy.choices.title')}>
        <TextList items={t('privacy.choices.items', { returnObjects: true })} />
      </Section>
      <ListGroup>
        {listLegalDocuments().map(({ title, url }) => (
          <ListRow key={title} title={title} onPress={() => openAddress(url)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
