import Phone from 'lucide-react-native/icons/phone';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { Section } from '@/components/ui/layout/Section';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Renders nothing unless she is pregnant or postnatal. */
export function SafetyAdviceSheet({ onClose }: { onClose: () => void }) {
  const status = useMember(({ profile }) => profile.pregnancyStatus);
  if (status === 'none') return null;

  const signs = [
    ...t('safety.signs', { returnObjects: true }),
    ...t(`safety.extraSigns.${status}`, { returnObjects: true }),
  ];
  return (
    <Sheet title={t('safety.title')} onClose={onClose}>
      <Text>{t(`safety.advice.${status}`)}</Text>
      <Section title={t('safety.stopTitle')}>
        <TextList items={signs} />
      </Section>
      <Notice icon={Phone} accent="primary" message={t('safety.emergency')} />
      <Text variant="small" color="muted">
        {t('safety.findAgain')}
      </Text>
      {/* Not pinned, so that on a small phone she scrolls past every sign to reach it. */}
      <Button label={t('safety.acknowledge')} onPress={onClose} />
    </Sheet>
  );
}
