import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MINUTE_MS } from '@/domain/dates';
import { formatInstant } from '@/locales/format';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useControlsStore } from '../standIns/controls';
import { fireReminder, useRecordedRemindersStore } from '../standIns/push';

const SWITCHES = [
  { field: 'isPushDenied', title: 'Refuse notifications' },
  { field: 'isHealthDenied', title: 'Refuse health permission' },
  { field: 'areUploadsFailing', title: 'Fail uploads' },
  { field: 'hasPurchased', title: 'The store has a purchase' },
] as const;

export function DevPanel({ onClose }: { onClose: () => void }) {
  const controls = useControlsStore();
  const { reminders } = useRecordedRemindersStore();
  const [minutes, setMinutes] = useState(20);
  const [endedMinutesAgo, setEndedMinutesAgo] = useState(0);

  function recordWatchWorkout(): void {
    const endedAt = Date.now() - endedMinutesAgo * MINUTE_MS;
    const workout = {
      id: randomUUID(),
      sourceId: 'dev-watch',
      title: 'Watch workout',
      startedAt: endedAt - minutes * MINUTE_MS,
      endedAt,
    };
    useControlsStore.setState({ watchWorkouts: [...controls.watchWorkouts, workout] });
  }

  return (
    <Sheet title="Stand-ins" onClose={onClose}>
      <ListGroup>
        {SWITCHES.map(({ field, title }) => (
          <SwitchRow
            key={field}
            title={title}
            isOn={controls[field]}
            onChange={(isOn) => useControlsStore.setState({ [field]: isOn })}
          />
        ))}
      </ListGroup>
      <Section title={`Watch workouts: ${controls.watchWorkouts.length}`}>
        <ChipGroup
          label="Length"
          options={[10, 20, 45]}
          selection={minutes}
          getLabel={(option) => `${option} min long`}
          onPress={setMinutes}
        />
        <ChipGroup
          label="Ended"
          options={[0, 60, 180]}
          selection={endedMinutesAgo}
          getLabel={(option) => `${option} min ago`}
          onPress={setEndedMinutesAgo}
        />
        <Button variant="tinted" label="Record a watch workout" onPress={recordWatchWorkout} />
      </Section>
      <Section title={`Scheduled reminders: ${reminders.length}`}>
        <ListGroup>
          {reminders.map(({ time, content }, index) => (
            <ListRow
              key={index}
              title={formatInstant(time.getTime(), 'dateTime')}
              subtitle={content.body}
              value="Fire now"
              onPress={() => {
                onClose();
                fireReminder(content);
              }}
            />
          ))}
        </ListGroup>
      </Section>
    </Sheet>
  );
}
