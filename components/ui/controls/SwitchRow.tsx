import { Switch, View } from 'react-native';

import { PALETTES } from '@/constants/colors';

import { useNativeControlGuard } from './usePressGuard';
import { useColors } from '../display/Theme';
import { ListRow } from '../layout/List';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

// react-native-web takes the colour of the thumb in its on position from `activeThumbColor`.
const THUMB_COLORS = { thumbColor: PALETTES.light.card, activeThumbColor: PALETTES.light.card };

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  const colors = useColors();
  const { wrapperProps, acceptChange } = useNativeControlGuard();

  function handleValueChange(value: boolean): void {
    if (acceptChange()) onChange(value);
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="px-2" {...wrapperProps}>
          <Switch
            accessibilityLabel={title}
            value={isOn}
            onValueChange={handleValueChange}
            trackColor={{ false: colors.outline, true: colors.primary }}
            {...THUMB_COLORS}
            style={{ height: 28 }}
          />
        </View>
      }
    />
  );
}
