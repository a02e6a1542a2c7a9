import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { t } from '@/locales';

import { SyncProblemsSheet } from './SyncProblemsSheet';

/** A status line that opens the sheet which explains it. */
export function SyncProblems({ title }: { title: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View role="status">
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-2 px-4 active:opacity-60"
      >
        <Icon icon={CloudAlert} color="streak" size={16} />
        <Text variant="small" color="muted" className="flex-1">
          {title}
        </Text>
        <Text variant="label" color="primary">
          {t('sync.seeWhy')}
        </Text>
      </Pressable>
      {isSheetOpen && <SyncProblemsSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
