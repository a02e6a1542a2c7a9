import { SignOutButton } from '@/components/settings/SignOutButton';
import { SupportSection } from '@/components/settings/SupportSection';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { Avatar } from '@/components/ui/display/Avatar';
import { Card } from '@/components/ui/layout/Card';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { ListRow } from '@/components/ui/layout/List';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { t } from '@/locales';
import { useMemberStore } from '@/stores/member.store';

export default function CoachSettingsScreen() {
  const account = useMemberStore((view) => view.account);
  const name = account?.staff?.displayName ?? '';
  return (
    <Screen hasTabBar header={<LargeHeader title={t('settings.title')} />}>
      <Card>
        <ListRow leading={<Avatar name={name} size={52} />} title={name} subtitle={account?.email} />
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
