import { router } from 'expo-router';
import { useState } from 'react';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { UploadNotice } from '@/components/photos/UploadNotice';
import { StageControls } from '@/components/pregnancy/StageControls';
import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { describeOwnedWeights } from '@/components/progression/progressionText';
import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { HealthSettings } from '@/components/settings/HealthSettings';
import { MembershipRow } from '@/components/settings/MembershipRow';
import { PLAN_TOPICS } from '@/components/settings/planTopics';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { ReplacedMoves } from '@/components/settings/ReplacedMoves';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { SupportSection } from '@/components/settings/SupportSection';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { TodaySettingsRow } from '@/components/settings/TodaySettingsRow';
import { VisibilitySettings } from '@/components/settings/VisibilitySettings';
import { Segmented } from '@/components/ui/controls/Segmented';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { UNITS } from '@/domain/progress/measures';
import { listOwnedWeightEquipment } from '@/domain/progression/ownedWeights';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { useAuthStore } from '@/stores/auth.store';
import { updateOwnProfile } from '@/stores/memberState.store';

export default function SettingsScreen() {
  const profile = useResolvedProfile();
  const user = useAuthStore((auth) => auth.user);
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ListGroup>
        <ListRow
          leading={<PersonAvatar person={profile} size={52} />}
          title={profile.displayName}
          subtitle={user?.email}
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <UploadNotice />
      <Section title={t('settings.plan')}>
        <ListGroup>
          {PLAN_TOPICS.map(({ id, describe }) => (
            <ListRow
              key={id}
              title={t(`settings.topics.${id}`)}
              subtitle={describe(profile)}
              onPress={() => router.push(`/settings/${id}`)}
            />
          ))}
          {listOwnedWeightEquipment(profile).length > 0 && (
            <ListRow
              title={t('progression.owned.title')}
              subtitle={describeOwnedWeights(profile) || t('progression.owned.none')}
              onPress={() => router.push('/settings/weights')}
            />
          )}
          {profile.pregnancyStatus !== 'none' && (
            <ListRow title={t('safety.title')} onPress={() => setIsAdviceOpen(true)} />
          )}
        </ListGroup>
        <StageControls />
      </Section>
      <ReplacedMoves />
      <Section title={t('settings.everyDay')}>
        <ListGroup>
          {hasService('push') && <ReminderSettings />}
          <TodaySettingsRow />
        </ListGroup>
      </Section>
      <HealthSettings />
      <Section title={t('settings.privacy')}>
        <VisibilitySettings />
      </Section>
      <Section title={t('settings.display')}>
        <Segmented
          label={t('settings.units')}
          options={UNITS}
          value={profile.units}
          getLabel={(units) => t(`settings.unitNames.${units}`)}
          onChange={(units) => updateOwnProfile({ units })}
        />
        <ThemeControl />
      </Section>
      <SupportSection />
      <Section title={t('settings.account')}>
        <MembershipRow />
        <SignOutButton />
        <DeleteAccountButton />
      </Section>
      {isAdviceOpen && <SafetyAdviceSheet onClose={() => setIsAdviceOpen(false)} />}
    </Screen>
  );
}
