// In a browser a sheet is a dialog: it traps focus, closes on Escape, and needs no gesture or animation library.
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { color, corner } from '@/src/lib/theme';
import { SheetHeading, sheetStyles, type SheetProps } from './sheet-parts';

export const SheetHost = ({ children }: { children: ReactNode }): ReactNode => children;

export function Sheet({ open, onClose, title, children, footer }: SheetProps): ReactElement | null {
  const wide = useWideScreen();
  if (!open) return null;
  return (
    <Modal transparent onRequestClose={onClose} aria-label={title}>
      <View style={[styles.scrim, wide && styles.centred]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, wide && styles.floating]}>
          <SheetHeading title={title} onClose={onClose} />
          <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={sheetStyles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={sheetStyles.footer}>{footer}</View> : null}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: color.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    paddingTop: 6,
    borderTopLeftRadius: corner.bar,
    borderTopRightRadius: corner.bar,
    backgroundColor: color.surface,
  },
  floating: { borderRadius: corner.bar },
  scroller: { flexGrow: 0 },
});
