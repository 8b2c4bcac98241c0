import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { color, tint, typeScale } from '@/src/lib/theme';

const INKS = {
  plain: color.ink,
  soft: color.inkSoft,
  quiet: color.inkQuiet,
  inverse: color.onAccent,
  neutral: tint.neutral.ink,
  accent: tint.accent.ink,
  good: tint.good.ink,
  caution: tint.caution.ink,
  bad: tint.bad.ink,
};

interface WordsProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof typeof INKS;
  centred?: boolean;
}

/**
 * All text in the app.
 * @example <Words variant="caption" tone="quiet">Due 10:00</Words>
 */
export function Words({ variant = 'body', tone = 'plain', centred, style, ...rest }: WordsProps): ReactElement {
  const look = { color: INKS[tone], flexShrink: 1, textAlign: centred ? ('center' as const) : undefined };
  return <Text maxFontSizeMultiplier={1.6} style={[typeScale[variant], look, style]} {...rest} />;
}
