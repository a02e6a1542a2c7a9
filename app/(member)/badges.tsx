import { EarnedBadgeRow, LockedBadgeRow } from '@/components/badges/BadgeRow';
import { ListGroup } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { rankByScore } from '@/domain/collections';
import { listBadgeProgress } from '@/domain/rewards/badges';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function BadgesScreen() {
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const locked = rankByScore(
    listBadgeProgress(summary, firstOpenDate, catalog),
    ({ badge, value }) => value / badge.threshold,
  );
  const earned = rankByScore(summary.badges, ({ earnedAt }) => earnedAt).flatMap(({ id, earnedAt }) => {
    const badge = catalog.badges.find(id);
    return badge ? [{ badge, earnedAt }] : [];
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('badges.title')}
          subtitle={t('badges.count', { earned: earned.length, total: earned.length + locked.length })}
        />
      }
    >
      {earned.length > 0 && (
        <Section title={t('badges.earned')}>
          <ListGroup>
            {earned.map((props) => (
              <EarnedBadgeRow key={props.badge.id} {...props} />
            ))}
          </ListGroup>
        </Section>
      )}
      {locked.length > 0 && (
        <Section title={t('badges.locked')}>
          <ListGroup>
            {locked.map((props) => (
              <LockedBadgeRow key={props.badge.id} {...props} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
