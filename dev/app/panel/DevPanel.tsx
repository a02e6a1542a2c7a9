import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { formatDateTime } from '@/locales/timeFormat';
import { useDeviceStore } from '@/stores/device.store';
import { useEffect } from 'react';

import { WatchSection } from './WatchSection';
import { useControlsStore } from '../standIns/controls';
import { fireReminder, useRecordedRemindersStore } from '../standIns/push';

const SWITCHES = [
  { field: 'isPushDenied', title: 'Refuse notifications' },
  { field: 'isHealthDenied', title: 'Refuse health permission' },
  { field: 'areUploadsFailing', title: 'Fail uploads' },
  { field: 'hasPurchased', title: 'The store has a purchase' },
] as const;

type ControlField = (typeof SWITCHES)[number]['field'];

const PERMISSION_FIELDS: ControlField[] = ['isPushDenied', 'isHealthDenied'];

export function DevPanel({ onClose }: { onClose: () => void }) {
  const controls = useControlsStore();
  const { reminders } = useRecordedRemindersStore();

  useEffect(() => () => useDeviceStore.setState({ isForeground: true }), []);

  function setControl(field: ControlField, isOn: boolean): void {
    useControlsStore.setState({ [field]: isOn });
    // On a phone, a permission changes while the app is in the background. Closing the panel resumes the app.
    if (PERMISSION_FIELDS.includes(field)) useDeviceStore.setState({ isForeground: false });
  }

  return (
    <Sheet title="Stand-ins" onClose={onClose}>
      <ListGroup>
        {SWITCHES.map(({ field, title }) => (
          <SwitchRow
            key={field}
            title={title}
            isOn={controls[field]}
            onChange={(isOn) => setControl(field, isOn)}
          />
        ))}
      </ListGroup>
      <WatchSection />
      <Section title={`Scheduled reminders: ${reminders.length}`}>
        <ListGroup>
          {reminders.map(({ time, content }, index) => (
            <ListRow
              key={index}
              title={formatDateTime(time.getTime())}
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
