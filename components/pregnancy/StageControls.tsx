import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** The ways out of a pregnancy or postnatal plan. Renders nothing for any other member. */
export function StageControls() {
  const status = useMember(({ profile }) => profile.pregnancyStatus);
  const dispatch = useMember((state) => state.dispatch);
  const [isLeaving, setIsLeaving] = useState(false);
  if (status === 'none') return null;

  return (
    <>
      <ListGroup>
        {status === 'pregnant' && (
          <ListRow title={t('pregnancy.birth.title')} onPress={() => router.push('/program/birth')} />
        )}
        <ListRow title={t('pregnancy.leave.title')} onPress={() => setIsLeaving(true)} />
      </ListGroup>
      {isLeaving && (
        <ConfirmSheet
          title={t('pregnancy.leave.title')}
          message={t('pregnancy.leave.message')}
          confirmLabel={t('pregnancy.leave.confirm')}
          onConfirm={() => dispatch({ type: 'leavePerinatalPlan' })}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
