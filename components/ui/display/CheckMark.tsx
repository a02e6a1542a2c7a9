import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { Icon } from './Icon';
import { useColors } from './Theme';

export const CheckMark = memo(function CheckMark({
  isChecked,
  accent,
  size = 28,
}: {
  isChecked: boolean;
  accent: Accent;
  size?: number;
}) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full border-2"
      style={{
        width: size,
        height: size,
        borderColor: isChecked ? colors[accent] : colors.outline,
        backgroundColor: isChecked ? colors[accent] : 'transparent',
      }}
    >
      {isChecked && <Icon icon={Check} color="card" size={size * 0.6} strokeWidth={3.5} />}
    </View>
  );
});
