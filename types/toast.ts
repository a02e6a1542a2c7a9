import type { Badge } from '@/domain/catalog/schema';

export interface TextToastMessage {
  kind: 'success' | 'error' | 'reminder';
  title: string;
  body?: string;
  onPress?: () => void;
}

export interface BadgeToastMessage {
  kind: 'badge';
  /** The badge whose name and artwork the toast shows. */
  firstBadge: Badge;
  /** Every badge that the toast announces, including `firstBadge`. */
  badgeIds: string[];
}

export type ToastMessage = TextToastMessage | BadgeToastMessage;
