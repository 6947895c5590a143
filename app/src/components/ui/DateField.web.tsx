import { useState } from 'react';
import { WEIGHT } from '../../constants/fonts';
import { useTheme } from '../../context/theme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

export function DateField({ value = '', onChange, min, max, ...labelled }: DateFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame {...labelled} isFocused={isFocused}>
      <input
        type="date"
        aria-label={labelled.label}
        aria-invalid={Boolean(labelled.error)}
        value={value}
        min={min}
        max={max ?? '2199-12-31'}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...WEIGHT.regular,
          flex: 1,
          minWidth: 0,
          height: 50,
          padding: 0,
          border: 0,
          fontSize: 16,
          background: 'none',
          color: value ? colors.text : colors.subtleText,
          colorScheme: scheme,
        }}
      />
    </FieldFrame>
  );
}
