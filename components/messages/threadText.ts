import { findOtherPerson } from '@/domain/community/connections';
import type { Person } from '@/domain/community/publicRows';
import type { Thread } from '@/domain/community/threads';
import { t } from '@/locales';
import { formatDateTime } from '@/locales/timeFormat';

/** Whom `userId` is talking to. For any staff in a coach thread, that is the member. */
export function getPartner(thread: Thread, userId: string): Person {
  const { coaching, people } = thread;
  const partner =
    coaching && coaching.memberId !== userId ? people[coaching.memberId] : findOtherPerson(thread, userId);
  return (
    partner ?? { displayName: t(`messages.specialty.${coaching?.specialty ?? 'trainer'}`), photoId: null }
  );
}

/** Null unless `userId` is covering the thread. */
export function describeCoverGrant({ coverGrant }: Thread, userId: string): string | null {
  if (!coverGrant?.staffIds.includes(userId)) return null;
  return coverGrant.expiresAt === null
    ? t('coach.covering')
    : t('coach.coveringUntil', { time: formatDateTime(coverGrant.expiresAt) });
}

export function describeLastMessage({ lastMessage }: Thread, userId: string): string {
  if (!lastMessage) return t('messages.noMessages');
  const preview = lastMessage.preview || t('photos.photo');
  return lastMessage.senderId === userId ? t('messages.ownPreview', { preview }) : preview;
}
