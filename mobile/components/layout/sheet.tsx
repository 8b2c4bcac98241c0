import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, corner } from '@/src/lib/theme';
import { InputKind, SheetHeading, sheetStyles, type SheetProps } from './sheet-parts';

/** The one place where sheets appear. It wraps the whole app. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.host}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

function OpenSheet({ onClose, title, children, footer }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => modal.current?.present(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onClose}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={styles.ground}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <InputKind value={BottomSheetTextInput}>
          <SheetHeading title={title} onClose={() => modal.current?.dismiss()} />
          <View style={sheetStyles.content}>{children}</View>
          {footer ? <View style={sheetStyles.footer}>{footer}</View> : null}
        </InputKind>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A sheet over the screen. Its content renders in the host, outside the screen's React contexts.
 * @example <Sheet open={open} onClose={close} title="Sort and filter">…</Sheet>
 */
export const Sheet = (props: SheetProps): ReactElement | null => (props.open ? <OpenSheet {...props} /> : null);

const styles = StyleSheet.create({
  host: { flex: 1 },
  ground: { backgroundColor: color.surface, borderRadius: corner.bar },
});
