import { describeLastMessage } from '@/components/messages/threadText';
import { findOtherPerson } from '@/domain/community/connections';
import type { Thread } from '@/domain/community/threads';
import { getFirstName } from '@/domain/member/firstName';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

function describeAssignment(thread: Thread, memberId: string, staffId: string): string {
  const assignedStaff = findOtherPerson(thread, memberId);
  if (!assignedStaff) return t('roster.inbox.unassignedMember');
  if (assignedStaff.id === staffId) return t('roster.inbox.ownMember');
  return t('roster.inbox.otherMember', { name: assignedStaff.displayName });
}

/** Whose member she is, and the thread's specialty. Undefined for a thread from when `staffId` was a member. */
export function describeCoaching(thread: Thread, staffId: string): string | undefined {
  const { coaching } = thread;
  if (!coaching || coaching.memberId === staffId) return undefined;
  return joinDetails(
    describeAssignment(thread, coaching.memberId, staffId),
    t(`roster.inbox.topics.${coaching.specialty}`),
  );
}

/** The last message, after its sender's name. */
export function describeInboxPreview(thread: Thread, staffId: string): string {
  const { lastMessage, people } = thread;
  const preview = describeLastMessage(thread, staffId);
  if (!lastMessage || lastMessage.senderId === staffId) return preview;
  const senderName = people[lastMessage.senderId]?.displayName ?? lastMessage.senderName;
  const name = senderName ? getFirstName(senderName) : t('roster.inbox.unknownSender');
  return t('roster.inbox.preview', { name, preview });
}
