import { router } from 'expo-router';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { listGoalLifts } from '@/domain/goal/draft';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { openGoalForm } from './openGoalForm';

/** Lists the moves that a lift goal can have, and opens the form for the one that she picks. */
export function LiftSheet({ onClose }: { onClose: () => void }) {
  const moves = useMember(({ member, today, catalog }) => listGoalLifts(member, today, catalog));

  function selectMove(moveId: string): void {
    onClose();
    openGoalForm({ kind: 'lift', moveId });
  }

  function openEquipmentSettings(): void {
    onClose();
    router.push('/settings/routine');
  }

  return (
    <Sheet title={t('goal.chooseLift')} onClose={onClose}>
      <ListGroup>
        {moves.map(({ id, name }) => (
          <ListRow key={id} title={name} onPress={() => selectMove(id)} />
        ))}
      </ListGroup>
      {moves.length === 0 && (
        <>
          <Text color="muted">{t('goal.noLifts')}</Text>
          <Button variant="tinted" label={t('goal.editEquipment')} onPress={openEquipmentSettings} />
        </>
      )}
    </Sheet>
  );
}
