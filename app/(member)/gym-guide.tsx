import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { t } from '@/locales';

export default function GymGuideScreen() {
  const sections = Object.values(t('gymGuide.sections', { returnObjects: true }));
  return (
    <Screen header={<ScreenHeader title={t('gymGuide.title')} />}>
      <Text color="muted">{t('gymGuide.intro')}</Text>
      {sections.map(({ title, points }) => (
        <Section key={title} title={title}>
          <Card className="p-4">
            <TextList items={points} />
          </Card>
        </Section>
      ))}
      <Notice
        icon={TriangleAlert}
        accent="streak"
        title={t('gymGuide.stopTitle')}
        message={t('gymGuide.stopMessage')}
      />
    </Screen>
  );
}
