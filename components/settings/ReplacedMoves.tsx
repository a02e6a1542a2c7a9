import { Button } from '@/components/ui/controls/Button';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { isMoveSuitable } from '@/domain/body/moveSuitability';
import { useMember } from '@/hooks/member/useMember';
import { useMovePreferences } from '@/hooks/member/useMovePreferences';
import { t } from '@/locales';

/** Lists the moves that she replaces in every workout. Renders nothing if there are none. */
export function ReplacedMoves() {
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const { profile, chosenReplacements } = useMovePreferences();
  const rows = Object.entries(chosenReplacements).flatMap(([moveId, replacementId]) => {
    const move = catalog.moves.find(moveId);
    const replacement = catalog.moves.find(replacementId);
    return move && replacement ? [{ move, replacement }] : [];
  });
  if (rows.length === 0) return null;

  return (
    <Section title={t('body.replacedMoves')}>
      <ListGroup>
        {rows.map(({ move, replacement }) => (
          <ListRow
            key={move.id}
            title={replacement.name}
            subtitle={t(isMoveSuitable(replacement, profile) ? 'body.insteadOf' : 'body.insteadOfOnHold', {
              name: move.name,
            })}
            trailing={
              <Button
                variant="plain"
                size="compact"
                label={t('body.undo')}
                accessibilityLabel={t('body.undoLabel', { name: move.name })}
                onPress={() => dispatch({ type: 'setMoveReplacement', moveId: move.id, replacementId: null })}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
