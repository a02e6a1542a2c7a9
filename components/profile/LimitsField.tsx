import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/display/Text';
import { BODY_LIMITS, type BodyLimit } from '@/domain/catalog/vocabulary';
import { toggleValue } from '@/domain/collections';
import { t } from '@/locales';

interface LimitsFieldProps {
  value: BodyLimit[];
  onChange: (limits: BodyLimit[]) => void;
}

export function LimitsField({ value, onChange }: LimitsFieldProps) {
  return (
    <View className="gap-2">
      <ChipGroup
        label={t('body.question')}
        options={BODY_LIMITS}
        selection={value}
        getLabel={(limit) => t(`body.limits.${limit}`)}
        onPress={(limit) => onChange(toggleValue(value, limit))}
      />
      <Text variant="small" color="muted">
        {t('body.help')}
      </Text>
    </View>
  );
}
