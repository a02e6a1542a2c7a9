import { SetSteppers } from '@/components/sets/SetSteppers';
import { describeWeightUnit } from '@/components/sets/setText';
import { Pressable } from '@/components/ui/controls/Pressable';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import type { PlannedSet } from '@/domain/player/setEntries';
import { stepSet } from '@/domain/sets/setSteps';
import type { LoggedSet } from '@/domain/sets/types';
import { toDisplayWeight } from '@/domain/sets/weight';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

function ValueButton({ value, unit, onPress }: { value: number; unit: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`${value} ${unit}`}
      aria-live="polite"
      accessibilityHint={t('sets.typeHint')}
      onPress={onPress}
      className="min-h-16 items-center justify-center active:opacity-60"
    >
      <Text variant="display" style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </Text>
      <Text variant="label" color="muted" className="text-center">
        {unit}
      </Text>
    </Pressable>
  );
}

interface SetPanelProps {
  set: PlannedSet;
  values: LoggedSet;
  onChange: (values: LoggedSet) => void;
  onEdit: () => void;
}

/** The reps and weight of a set that awaits her confirmation. */
export function SetPanel({ set: { move, measure }, values, onChange, onEdit }: SetPanelProps) {
  const profile = useMember((state) => state.profile);
  const { amount, weightKg } = values;
  return (
    <Card className="gap-2 p-2">
      <SetSteppers
        measure={measure}
        onStep={(step) => onChange(stepSet(values, step, { move, measure, profile }))}
        amountContent={
          <ValueButton value={amount} unit={t('sets.repsUnit', { count: amount })} onPress={onEdit} />
        }
        weightContent={
          weightKg !== null && (
            <ValueButton
              value={toDisplayWeight(weightKg, profile.units)}
              unit={describeWeightUnit(move, profile.units)}
              onPress={onEdit}
            />
          )
        }
      />
    </Card>
  );
}
