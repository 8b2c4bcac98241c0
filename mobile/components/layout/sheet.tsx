// BottomSheetModal is not used: unmounted while open, it reports its dismissal only after its exit animation,
// which closes whichever sheet has opened since, and unmounted in its first frames it stays on screen.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useId, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View, type TextInputProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { color, corner } from '@/src/lib/theme';
import { InputKind, SheetHeading, sheetStyles, type SheetProps } from './sheet-parts';

/** In the order in which they opened. */
const useOpenSheets = create<ReadonlyMap<string, SheetProps>>(() => new Map());

function changeSheets(change: (sheets: Map<string, SheetProps>) => unknown): void {
  const sheets = new Map(useOpenSheets.getState());
  change(sheets);
  useOpenSheets.setState(sheets, true);
}

/** A screen's state reaches its sheet one render late. Without the echo, each key would be undone and move the caret. */
function SheetInput({ value, onChangeText, ...input }: TextInputProps): ReactElement {
  const [echo, setEcho] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setEcho(undefined), [echo]);
  function type(text: string): void {
    setEcho(text);
    onChangeText?.(text);
  }
  return <BottomSheetTextInput {...input} value={echo ?? value} onChangeText={type} />;
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** What lies under a sheet is out of a screen reader's reach. */
const Layer = ({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement => (
  <View aria-hidden={covered} collapsable={false} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
    {children}
  </View>
);

function ShownSheet({ id, title, children, footer }: SheetProps & { id: string }): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.forceClose();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <BottomSheet
      ref={sheet}
      onClose={() => useOpenSheets.getState().get(id)?.onClose()}
      enablePanDownToClose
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
        <InputKind value={SheetInput}>
          <SheetHeading title={title} onClose={() => sheet.current?.forceClose()} />
          <View style={sheetStyles.content}>{children}</View>
          {footer ? <View style={sheetStyles.footer}>{footer}</View> : null}
        </InputKind>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** The one place where sheets appear. It wraps the whole app. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheets = [...useOpenSheets()];
  return (
    <GestureHandlerRootView style={styles.host}>
      <Layer covered={sheets.length > 0}>{children}</Layer>
      {sheets.map(([id, props], index) => (
        <Layer key={id} covered={index < sheets.length - 1}>
          <ShownSheet id={id} {...props} />
        </Layer>
      ))}
    </GestureHandlerRootView>
  );
}

function OpenSheet(props: SheetProps): null {
  const id = useId();
  useLayoutEffect(() => changeSheets((sheets) => sheets.set(id, props)), [id, props]);
  useLayoutEffect(() => {
    // A sheet rises only for its own inputs, so a keyboard left open by another would cover it.
    Keyboard.dismiss();
    return () => changeSheets((sheets) => sheets.delete(id));
  }, [id]);
  return null;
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
