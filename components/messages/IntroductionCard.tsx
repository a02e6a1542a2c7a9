import Clock from 'lucide-react-native/icons/clock';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/display/Avatar';
import { Icon } from '@/components/ui/display/Icon';
import { IconLine } from '@/components/ui/display/IconLine';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { getFirstName } from '@/domain/member/firstName';
import type { StaffAuthor } from '@/domain/staff/author';
import type { StaffProfile } from '@/domain/staff/profile';
import { t } from '@/locales';

interface IntroductionCardProps {
  staff: Pick<StaffAuthor, 'displayName' | 'specialty'>;
  profile: StaffProfile;
}

/** Introduces `staff` in the app's voice. It must not resemble a message, since no person sent it. */
export function IntroductionCard({ staff: { displayName, specialty }, profile }: IntroductionCardProps) {
  const name = getFirstName(displayName);
  const replyTime = t(`staffProfile.replyTimes.${profile.replyTime}`);
  return (
    <Card>
      <View className="flex-row items-center gap-2 bg-surface px-4 py-2">
        <Icon icon={Flower2} color="muted" size={14} />
        <Text variant="tag" color="muted" className="flex-1">
          {t('staffProfile.card.source')}
        </Text>
      </View>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Avatar name={displayName} size={48} />
          <View className="flex-1">
            <Text variant="subheading">{t('staffProfile.card.title', { name })}</Text>
            <Text variant="small" color="muted">
              {t(`messages.specialty.${specialty}`)}
            </Text>
          </View>
        </View>
        {profile.bio ? (
          <View className="gap-1 border-l-2 border-border pl-3">
            <Text>{profile.bio}</Text>
            <Text variant="caption" color="muted">
              {t('staffProfile.card.bioSource', { name })}
            </Text>
          </View>
        ) : (
          <Text>{t(`staffProfile.card.topics.${specialty}`, { name })}</Text>
        )}
        <IconLine icon={Clock} text={t('staffProfile.card.replyTime', { replyTime })} />
        <IconLine icon={Users} text={t('staffProfile.card.cover')} />
      </View>
    </Card>
  );
}
