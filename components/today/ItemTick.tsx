import { clsx } from 'clsx';
import * as Haptics from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { Button, type ButtonAppearance } from '@/components/ui/controls/Button';
import { Pressable } from '@/components/ui/controls/Pressable';
import { CheckMark } from '@/components/ui/display/CheckMark';
import { Text } from '@/components/ui/display/Text';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { isLoggableDate } from '@/domain/actions/dateRules';
import { createTickAction, listRemovalActions } from '@/domain/actions/payloads';
import { listPlayedLogs } from '@/domain/activity/saveDay';
import { listUnclaimedWatchLogs } from '@/domain/activity/watchMatches';
import type { DateKey } from '@/domain/dates';
import type { ScheduleItem } from '@/domain/schedule/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface ItemTickProps {
  date: DateKey;
  item: ScheduleItem;
  /** Drawn under the checkbox, within its touch target. */
  caption?: string;
  /** Renders a button with these props in place of the checkbox. */
  button?: ButtonAppearance & { label: string };
}

/** An item's checkbox, with the two questions that a tick or an untick can raise. */
export function ItemTick({ date, item, caption, button }: ItemTickProps) {
  const dispatch = useMember((state) => state.dispatch);
  const isEnabled = useMember(({ summary, today }) => isLoggableDate(summary, date, today));
  const playedLogRemovals = useMember(({ member }) => {
    const day = member.days[date];
    return day ? listPlayedLogs(day, item).flatMap((log) => listRemovalActions(day, log.id)) : [];
  });
  const unclaimedWatchLogs = useMember(({ member }) => {
    const day = member.days[date];
    return day && item.type === 'workout' ? listUnclaimedWatchLogs(day) : [];
  });
  const [question, setQuestion] = useState<'useWatchRecord' | 'removePlayedLog'>();
  const closeQuestion = () => setQuestion(undefined);

  function setDone(done: boolean, watchRecordId?: string | null): void {
    closeQuestion();
    void dispatch(createTickAction(date, item, done, watchRecordId));
    if (done) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  function removePlayedLogs(): void {
    playedLogRemovals.forEach((payload) => dispatch(payload));
    setDone(false);
  }

  function handlePress(): void {
    if (item.done && playedLogRemovals.length > 0) setQuestion('removePlayedLog');
    else if (!item.done && unclaimedWatchLogs.length > 0) setQuestion('useWatchRecord');
    else setDone(!item.done);
  }

  return (
    <>
      {button ? (
        <Button icon={Check} isDisabled={!isEnabled} onPress={handlePress} {...button} />
      ) : (
        <Pressable
          role="checkbox"
          aria-label={item.title}
          accessibilityHint={caption}
          aria-checked={item.done}
          disabled={!isEnabled}
          onPress={handlePress}
          className={clsx(
            'items-center justify-center active:opacity-60',
            caption ? 'gap-1 py-2.5' : 'h-12 w-12',
            !isEnabled && !item.done && 'opacity-30',
          )}
        >
          <CheckMark isChecked={item.done} accent="done" />
          {caption ? (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          ) : null}
        </Pressable>
      )}
      {question === 'removePlayedLog' && (
        <ConfirmSheet
          title={t('today.untickTitle')}
          message={t('today.untickMessage', { title: item.title })}
          confirmLabel={t('common.remove')}
          cancelLabel={t('today.keep')}
          onConfirm={removePlayedLogs}
          onClose={closeQuestion}
        />
      )}
      {question === 'useWatchRecord' && (
        <Sheet title={t('today.watchTitle')} onClose={closeQuestion}>
          <Text color="muted">{t('today.watchMessage', { title: item.title })}</Text>
          {unclaimedWatchLogs.map(({ id, title, minutes }) => (
            <Button
              key={id}
              label={t('today.useWatchRecord', { title, minutes })}
              onPress={() => setDone(true, id)}
            />
          ))}
          <Button variant="neutral" label={t('today.logSeparately')} onPress={() => setDone(true, null)} />
        </Sheet>
      )}
    </>
  );
}
