import X from 'lucide-react-native/icons/x';
import { createContext, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Words } from '@/components/ui/words';
import { space } from '@/src/lib/theme';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
  /** The main action, under the content. */
  footer?: ReactNode;
}

/** On a phone, text inside a sheet needs the sheet's own input to stay above the keyboard. */
export const InputKind = createContext<ComponentType<TextInputProps>>(TextInput);

export function SheetHeading({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  return (
    <Row spread style={sheetStyles.heading}>
      <Words variant="heading" role="heading" aria-level={2}>
        {title}
      </Words>
      <GlyphButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );
}

export const sheetStyles = StyleSheet.create({
  heading: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});
