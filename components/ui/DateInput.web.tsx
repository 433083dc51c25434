import { useState } from 'react';

import { colours, sizes, space, typography } from '@/theme';
import { scaledFont } from '@/theme/textScale';

import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange }: DateInputProps) {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      min="2000-01-01"
      max="9999-12-31"
      value={typed ?? value ?? ''}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value && target.validity.valid) void onChange(target.value).then(() => setTyped(null));
      }}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}

const style = {
  ...scaledFont(typography.input),
  flex: 1,
  minWidth: 0,
  minHeight: sizes.touch,
  padding: `0 ${space.l}px`,
  border: 0,
  background: 'none',
  color: colours.ink,
};
