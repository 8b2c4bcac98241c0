import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { color, corner, font, size, space, tint } from '@/src/lib/theme';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  grow,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" grow={grow}>
      <Words variant="captionStrong" tone="soft">
        {label}
      </Words>
      {children}
      {error || hint ? (
        <Words variant="caption" tone={error ? 'bad' : 'soft'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Words>
      ) : null}
    </Column>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: color.lineStrong,
    backgroundColor: color.surface,
  },
  // Mobile Safari zooms in on an input with smaller text.
  text: { fontFamily: font.regular, fontSize: 16, color: color.ink },
  invalid: { borderColor: tint.bad.ink },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
