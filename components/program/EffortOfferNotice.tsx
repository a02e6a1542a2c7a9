import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Notice } from '@/components/ui/Notice';
import type { Level } from '@/domain/catalog/vocabulary';
import { findEffortOffer } from '@/domain/schedule/effortOffer';
import { useMember } from '@/hooks/useMember';
import { useShowToast } from '@/hooks/useToasts';
import { t } from '@/locales';

export function EffortOfferNotice() {
  const { member, catalog, today, dispatch } = useMember();
  const showToast = useShowToast();
  const offer = findEffortOffer(member, today, catalog);
  if (!offer) return null;

  const { direction, canShiftWeek, nextLevel } = offer;
  const keepPlan = () => dispatch({ type: 'answerEffortOffer', answer: 'keep' });
  const confirmChange = (isSaved: boolean) =>
    isSaved && showToast({ kind: 'success', title: t('program.effort.changed') });
  const shiftWeek = () => dispatch({ type: 'answerEffortOffer', answer: direction }).then(confirmChange);
  function moveUpTo(level: Level): void {
    void keepPlan();
    void dispatch({ type: 'updateProfile', changes: { level } }).then(confirmChange);
  }

  const changeActions = [
    ...(canShiftWeek ? [{ label: t(`program.effort.${direction}`), onPress: shiftWeek }] : []),
    ...(nextLevel
      ? [
          {
            label: t('program.effort.nextLevel', { level: t(`terms.level.${nextLevel}`) }),
            onPress: () => moveUpTo(nextLevel),
          },
        ]
      : []),
  ];
  const offerText = t(
    changeActions.length > 0 ? `program.effort.${direction}Offer` : 'program.effort.noOffer',
  );

  return (
    <Notice
      icon={direction === 'easier' ? TrendingDown : TrendingUp}
      accent="streak"
      title={t(`program.effort.${direction}Title`)}
      message={`${t(`program.effort.${direction}Reason`)} ${offerText}`}
      actions={[...changeActions, { label: t('program.effort.keep'), onPress: keepPlan }]}
    />
  );
}
