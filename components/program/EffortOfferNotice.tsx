import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Level } from '@/domain/catalog/vocabulary';
import { findEffortOffer } from '@/domain/schedule/effortOffer';
import { previewReplacement } from '@/domain/schedule/reassignment';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { showToast } from '@/stores/toast.store';

import { ReplacementSheet } from './ReplacementSheet';

export function EffortOfferNotice() {
  const dispatch = useMember((state) => state.dispatch);
  const [pendingLevel, setPendingLevel] = useState<Level>();
  const offer = useMember(({ member, today, catalog }) => findEffortOffer(member, today, catalog));
  const replacement = useMember(
    ({ summary, catalog }) => pendingLevel && previewReplacement(summary, { level: pendingLevel }, catalog),
  );
  if (!offer) return null;

  const { direction, ratedWorkoutIds, canShiftWeek, nextLevel } = offer;
  const keepPlan = () => dispatch({ type: 'answerEffortOffer', answer: 'keep' });
  const confirmChange = (isSaved: boolean) =>
    isSaved && showToast({ kind: 'success', title: t('program.effort.changed') });
  const shiftWeek = () =>
    dispatch({ type: 'answerEffortOffer', answer: direction, ratedWorkoutIds }).then(confirmChange);
  function moveUpTo(level: Level, choice: { keepsProgram: boolean }): void {
    void keepPlan();
    void dispatch({ type: 'updateProfile', changes: { level }, ...choice }).then(confirmChange);
  }

  const getMoveUpLabel = (level: Level) =>
    t('program.effort.nextLevel', { level: t(`terms.level.${level}`) });

  const changeActions = [
    ...(canShiftWeek ? [{ label: t(`program.effort.${direction}`), onPress: shiftWeek }] : []),
    ...(nextLevel ? [{ label: getMoveUpLabel(nextLevel), onPress: () => setPendingLevel(nextLevel) }] : []),
  ];
  const offerText = t(
    changeActions.length > 0 ? `program.effort.${direction}Offer` : 'program.effort.noOffer',
  );

  return (
    <>
      <Notice
        icon={direction === 'easier' ? TrendingDown : TrendingUp}
        accent="streak"
        title={t(`program.effort.${direction}Title`)}
        message={`${t(`program.effort.${direction}Reason`)} ${offerText}`}
        actions={[...changeActions, { label: t('program.effort.keep'), onPress: keepPlan }]}
      />
      {pendingLevel && replacement && (
        <ReplacementSheet
          replacement={replacement}
          onSave={(choice) => moveUpTo(pendingLevel, choice)}
          onClose={() => setPendingLevel(undefined)}
        />
      )}
      {pendingLevel && !replacement && (
        <ConfirmSheet
          title={getMoveUpLabel(pendingLevel)}
          message={t('program.effort.sameProgram')}
          confirmLabel={t('program.effort.moveUp')}
          onConfirm={() => moveUpTo(pendingLevel, { keepsProgram: true })}
          onClose={() => setPendingLevel(undefined)}
        />
      )}
    </>
  );
}
