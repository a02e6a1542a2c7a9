import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { MeasureField } from '@/components/progress/MeasureField';
import { formatWeight } from '@/components/sets/setText';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { DIMENSIONS, type Units } from '@/domain/progress/measures';
import {
  createOwnedWeightFormSchema,
  listCommonWeightsKg,
  mergeWeights,
  type OwnedWeightEquipment,
} from '@/domain/progression/ownedWeights';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';

interface AddWeightSheetProps {
  title: string;
  units: Units;
  onAdd: (weightKg: number) => void;
  onClose: () => void;
}

function AddWeightSheet({ title, units, onAdd, onClose }: AddWeightSheetProps) {
  const { control, handleSubmit, formState } = useSchemaForm(createOwnedWeightFormSchema(units), {
    weightKg: '',
  });
  const submit = handleSubmit(({ weightKg }) => {
    onAdd(weightKg);
    onClose();
  });

  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('progression.owned.addConfirm')} onPress={submit} />}
    >
      <MeasureField
        autoFocus
        control={control}
        name="weightKg"
        measure="weightKg"
        units={units}
        label={t('progression.owned.weightLabel', { unit: DIMENSIONS.weightKg[units].symbol })}
        inputMode="decimal"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

interface OwnedWeightsFieldProps {
  equipment: OwnedWeightEquipment;
  units: Units;
  weightsKg: number[];
  onChange: (weightsKg: number[]) => void;
}

export function OwnedWeightsField({ equipment, units, weightsKg, onChange }: OwnedWeightsFieldProps) {
  const [isAdding, setIsAdding] = useState(false);
  const addLabel = t(`progression.owned.add.${equipment}`);
  const addWeight = (weightKg: number) => onChange(mergeWeights(weightsKg, [weightKg], units));
  const removeWeight = (weightKg: number) => onChange(weightsKg.filter((otherKg) => otherKg !== weightKg));

  return (
    <View className="gap-1">
      <ChipGroup
        label={t(`progression.owned.groups.${equipment}`)}
        options={mergeWeights(weightsKg, listCommonWeightsKg(equipment, units), units)}
        selection={weightsKg}
        getLabel={(weightKg) => formatWeight(weightKg, units)}
        onPress={(weightKg) => (weightsKg.includes(weightKg) ? removeWeight(weightKg) : addWeight(weightKg))}
      />
      <Button
        variant="plain"
        size="compact"
        className="self-start"
        icon={Plus}
        label={addLabel}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddWeightSheet title={addLabel} units={units} onAdd={addWeight} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
