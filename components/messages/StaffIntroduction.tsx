import { View } from 'react-native';

import { RemoteContent } from '@/components/shell/RemoteContent';
import { findOtherPerson } from '@/domain/community/connections';
import type { Thread } from '@/domain/community/threads';
import type { StaffAuthor } from '@/domain/staff/author';
import { useStaffProfile } from '@/hooks/coach/useStaffProfile';

import { IntroductionCard } from './IntroductionCard';

/** The staff assigned to `thread`, if `userId` is the member whom it coaches. */
export function findOwnStaff(thread: Thread, userId: string): StaffAuthor | undefined {
  const person = findOtherPerson(thread, userId);
  if (!person || thread.coaching?.memberId !== userId) return undefined;
  return { id: person.id, displayName: person.displayName, specialty: thread.coaching.specialty };
}

export function StaffIntroduction({ staff }: { staff: StaffAuthor }) {
  return (
    <View className="pb-2">
      <RemoteContent remote={useStaffProfile(staff.id)}>
        {(profile) => <IntroductionCard staff={staff} profile={profile} />}
      </RemoteContent>
    </View>
  );
}
