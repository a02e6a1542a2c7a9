import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { Section, type SectionProps } from '@/components/ui/layout/Section';
import type { DateKey } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';
import type { ItemType } from '@/domain/schedule/types';
import { isSectionComplete } from '@/domain/today/dayProgress';
import { isSectionShown } from '@/domain/today/itemTypes';
import { useHasLasted } from '@/hooks/device/useHasLasted';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Lets her see the last tick before its row is hidden. */
const COLLAPSE_DELAY_MS = 700;

interface CollapseToggleProps {
  title: string;
  isCollapsed: boolean;
  onPress: () => void;
}

function CollapseToggle({ title, isCollapsed, onPress }: CollapseToggleProps) {
  return (
    <Pressable
      role="button"
      aria-label={t('today.sectionDoneLabel', { title })}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      className="-my-2.5 min-h-11 grow flex-row items-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1 rounded-xl bg-doneTint py-1 pl-2.5 pr-2">
        <Text variant="tag" color="done">
          {t('today.sectionDone')}
        </Text>
        <Icon icon={isCollapsed ? ChevronDown : ChevronUp} color="done" size={14} />
      </View>
    </Pressable>
  );
}

/** The section of a day's items of `type`. It collapses once they are done. Key it by `date`. */
export function ItemSection({
  date,
  type,
  children,
  ...sectionProps
}: SectionProps & { date: DateKey; type: ItemType }) {
  const { isShown, isComplete } = useMember(({ member, summary, today, catalog }) => {
    const day = getDay(member, date, catalog);
    return {
      isShown: isSectionShown(summary.profile, day, type, today),
      isComplete: isSectionComplete(summary, day, type),
    };
  });
  const hasDelayElapsed = useHasLasted(isComplete, COLLAPSE_DELAY_MS);
  const [mode, setMode] = useState<'automatic' | 'collapsed' | 'expanded'>(
    isComplete ? 'collapsed' : 'automatic',
  );
  if (!isComplete && mode !== 'automatic') setMode('automatic');
  if (!isShown) return null;

  const isCollapsed = mode === 'automatic' ? hasDelayElapsed : mode === 'collapsed';
  const toggle = (
    <CollapseToggle
      title={sectionProps.title}
      isCollapsed={isCollapsed}
      onPress={() => setMode(isCollapsed ? 'expanded' : 'collapsed')}
    />
  );
  return (
    <Section {...sectionProps} accessory={isComplete && toggle}>
      {!isCollapsed && children}
    </Section>
  );
}
