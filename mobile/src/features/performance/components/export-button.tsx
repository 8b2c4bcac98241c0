import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/glyph-button';
import { fileStem, shareSheet } from '../sharing';
import type { Sheet } from '../sheets';

/** Exports the table on screen. `name` holds the words of its file name. */
export function ExportButton({ name, sheet }: { name: string[]; sheet: () => Sheet }): ReactElement {
  return (
    <GlyphButton icon={Download} label="Export as CSV" onPress={() => void shareSheet(fileStem(...name), sheet())} />
  );
}
