import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui/display/Text';
import type { MediaFile } from '@/types/mediaStorage';

interface MessageBubbleProps {
  body: string;
  photo: string | MediaFile | null;
  isOwn: boolean;
  caption: string;
  /** Drawn in place of the bubble. */
  content?: ReactNode;
  children?: ReactNode;
}

export function MessageBubble({ body, photo, isOwn, caption, content, children }: MessageBubbleProps) {
  return (
    <View
      className={clsx(
        'gap-1 py-1.5',
        isOwn ? 'items-end' : 'items-start',
        !content && (isOwn ? 'pl-10' : 'pr-10'),
      )}
    >
      {photo ? <Photo photo={photo} size={200} /> : null}
      {content}
      {body && !content ? (
        <View
          className={clsx(
            'max-w-full rounded-2xl px-3.5 py-2',
            isOwn ? 'bg-primary' : 'border border-border bg-card',
          )}
        >
          <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
            {body}
          </Text>
        </View>
      ) : null}
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      {children}
    </View>
  );
}
