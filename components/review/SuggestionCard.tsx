import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { getSuggestion } from '@/domain/review/suggestion';
import type { WeeklyReview } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function SuggestionCard({ review }: { review: WeeklyReview }) {
  const member = useMember((state) => state.member);
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const { weekStart, minutes, plannedDoneCount, plannedCount } = review;
  if (summary.reviewedWeeks.accepted === weekStart)
    return <Notice isAlert icon={CircleCheck} accent="done" message={t('review.accepted')} />;

  const { kind, subject, actions } = getSuggestion(member, review, today, catalog);
  async function acceptSuggestion(): Promise<void> {
    const results = await Promise.all(actions.map((payload) => dispatch(payload)));
    if (results.every(Boolean)) await dispatch({ type: 'markReview', weekStart, state: 'accepted' });
  }

  return (
    <Card className="gap-3 p-4">
      <Text>
        {t(`review.suggestions.${kind}.message`, {
          subject,
          count: minutes,
          done: plannedDoneCount,
          planned: plannedCount,
        })}
      </Text>
      {kind !== 'keepPlan' && kind !== 'easeBack' && kind !== 'lighterWeek' && kind !== 'recovery' && (
        <Button
          label={t(`review.suggestions.${kind}.action`, { subject })}
          onPress={kind === 'nextProgram' ? () => router.push('/program/choose') : acceptSuggestion}
        />
      )}
    </Card>
  );
}
