import { router } from 'expo-router';

import { THEME_ICONS } from '@/components/meditation/themeIcons';
import { IconSquare } from '@/components/ui/display/Icon';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { MEDITATION_THEMES } from '@/domain/catalog/vocabulary';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes } from '@/locales/format';

export default function MeditationsScreen() {
  const meditations = useMember(({ catalog }) => catalog.meditations.list());
  return (
    <Screen header={<ScreenHeader title={t('meditation.listTitle')} />}>
      {MEDITATION_THEMES.map((theme) => (
        <Section key={theme} title={t(`terms.theme.${theme}`)}>
          <ListGroup>
            {meditations
              .filter((meditation) => meditation.theme === theme)
              .map(({ id, title, minutes }) => (
                <ListRow
                  key={id}
                  leading={<IconSquare icon={THEME_ICONS[theme]} accent="calm" />}
                  title={title}
                  subtitle={formatMinutes(minutes)}
                  onPress={() => router.push(`/meditations/${id}`)}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
