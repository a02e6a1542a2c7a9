import { StaffProfileRow } from '@/components/coach/StaffProfileRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { SupportSection } from '@/components/settings/SupportSection';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { Card } from '@/components/ui/layout/Card';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { t } from '@/locales';

export default function CoachSettingsScreen() {
  return (
    <Screen hasTabBar header={<LargeHeader title={t('settings.title')} />}>
      <Card>
        <StaffProfileRow />
      </Card>
      <Section title={t('settings.theme')}>
        <ThemeControl />
      </Section>
      <SupportSection />
      <Section title={t('settings.account')}>
        <SignOutButton />
      </Section>
    </Screen>
  );
}
