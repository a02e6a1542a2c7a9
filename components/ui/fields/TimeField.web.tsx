import { use } from 'react';

import { FONTS } from '@/constants/typography';

import type { TimeFieldProps } from './TimeField';
import { ColorSchemeContext } from '../display/Theme';

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colorScheme = use(ColorSchemeContext);
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      className="min-h-11 rounded-xl bg-primaryTint px-3 text-sm text-primary"
      style={{ fontFamily: FONTS.semibold, colorScheme }}
    />
  );
}
