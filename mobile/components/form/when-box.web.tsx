import type { CSSProperties, ReactElement } from 'react';
import { color, corner, font, size, space, tint } from '@/src/lib/theme';
import { Labelled } from './labelled';
import type { WhenBoxProps } from './when-box-props';

export function WhenBox({ kind, value, onChange, ...labelled }: WhenBoxProps): ReactElement {
  return (
    <Labelled {...labelled}>
      <input
        type={kind}
        aria-label={labelled.label}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...inputStyle, borderColor: labelled.error ? tint.bad.ink : color.lineStrong }}
      />
    </Labelled>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  height: size.input,
  padding: `0 ${space.md}px`,
  borderRadius: corner.input,
  borderWidth: 1,
  borderStyle: 'solid',
  backgroundColor: color.surface,
  color: color.ink,
  fontFamily: font.regular,
  fontSize: 16,
};
