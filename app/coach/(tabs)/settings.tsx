import { SignOutButton } from '@/components/settings/SignOutButton';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/useSession';
import { t } from '@/locales';

export default function CoachSettingsScreen() {
  const { account } = useSession();
  const name = account?.staff?.displayName ?? '';
  return (
    <Screen hasTabBar header={<LargeHeader title={t('settings.title')} />}>
      <Card>
        <ListRow leading={<Avatar name={name} size={52} />} title={name} subtitle={account?.email} />
      </Card>
      <Section title={t('settings.theme')}>
        <ThemeControl />
      </Section>
      <Section title={t('settings.account')}>
        <SignOutButton />
      </Section>
    </Screen>
  );
}
