import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { removeById } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/dates';
import type { HealthWorkout } from '@/domain/health/imports';
import { joinDetails } from '@/locales/format';
import { formatDateTime } from '@/locales/timeFormat';
import { randomUUID } from 'expo-crypto';
import Replace from 'lucide-react-native/icons/replace';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useControlsStore } from '../standIns/controls';

const LENGTH_MINUTES = [10, 20, 30, 45, 60, 90];
const PAUSE_MINUTES = [0, 5, 15, 60];
const ENDED_MINUTES_AGO = [0, 60, 180, 1440];

function describeRecord({ startedAt, endedAt }: HealthWorkout): string {
  return `${(endedAt - startedAt) / MINUTE_MS} min record`;
}

/** Adds, replaces and deletes the records of the health stand-in. */
export function WatchSection() {
  const records = useControlsStore((controls) => controls.watchWorkouts);
  const [minutes, setMinutes] = useState(20);
  const [chosenPauseMinutes, setChosenPauseMinutes] = useState(0);
  const [endedMinutesAgo, setEndedMinutesAgo] = useState(0);
  const pauseMinutes = chosenPauseMinutes < minutes ? chosenPauseMinutes : 0;

  const setRecords = (watchWorkouts: HealthWorkout[]) => useControlsStore.setState({ watchWorkouts });
  const createRecord = (startedAt: number): HealthWorkout => ({
    id: randomUUID(),
    sourceId: 'dev-watch',
    title: 'Watch workout',
    startedAt,
    endedAt: startedAt + minutes * MINUTE_MS,
    pausedSeconds: pauseMinutes * 60,
  });
  const addRecord = () =>
    setRecords([...records, createRecord(Date.now() - (endedMinutesAgo + minutes) * MINUTE_MS)]);
  const replaceRecord = ({ id, startedAt }: HealthWorkout) =>
    setRecords([...removeById(records, id), createRecord(startedAt)]);

  return (
    <Section title={`Watch workouts: ${records.length}`}>
      <ChipGroup
        label="Length"
        options={LENGTH_MINUTES}
        selection={minutes}
        getLabel={(option) => `${option} min long`}
        onPress={setMinutes}
      />
      <ChipGroup
        label="Of which paused"
        options={PAUSE_MINUTES.filter((option) => option < minutes)}
        selection={pauseMinutes}
        getLabel={(option) => `${option} min paused`}
        onPress={setChosenPauseMinutes}
      />
      <ChipGroup
        label="Ended"
        options={ENDED_MINUTES_AGO}
        selection={endedMinutesAgo}
        getLabel={(option) => `${option} min ago`}
        onPress={setEndedMinutesAgo}
      />
      <Button variant="tinted" label="Record a watch workout" onPress={addRecord} />
      <ListGroup>
        {records.map((record) => (
          <ListRow
            key={record.id}
            title={describeRecord(record)}
            subtitle={joinDetails(
              formatDateTime(record.startedAt),
              record.pausedSeconds > 0 && `${record.pausedSeconds / 60} min paused`,
            )}
            trailing={
              <>
                <IconButton
                  icon={Replace}
                  label={`Replace the ${describeRecord(record)} with one of ${minutes} min`}
                  onPress={() => replaceRecord(record)}
                />
                <IconButton
                  icon={Trash2}
                  label={`Delete the ${describeRecord(record)}`}
                  onPress={() => setRecords(removeById(records, record.id))}
                />
              </>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
