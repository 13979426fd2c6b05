import { noop, without } from 'es-toolkit';
import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { I18nContext } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The open sheets, from the bottom to the top. */
const SheetStackContext = createContext<{
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}>({ sheetIds: [], setSheetIds: noop });

/** Whether a sheet covers the screens or the sheet that reads it. */
export const IsCoveredContext = createContext(false);

/** `aria-modal` does not hide what a sheet covers: Android ignores it, and iOS applies it only to siblings. */
function CoverableView({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}

/** Renders the sheets of `children` above them. A phone's screen reader reaches only the top layer. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <Portal.Host>
        <CoverableView isCovered={sheetIds.length > 0}>{children}</CoverableView>
      </Portal.Host>
    </SheetStackContext>
  );
}

/** Renders `children` as the top layer of the nearest `SheetHost`, in the language of their screen. */
export function SheetPortal({ children }: PropsWithChildren) {
  const sheetId = useId();
  const translation = use(I18nContext);
  const { sheetIds, setSheetIds } = use(SheetStackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => without(ids, sheetId));
  }, [setSheetIds, sheetId]);
  return (
    <Portal>
      <I18nContext value={translation}>
        <CoverableView isCovered={sheetIds.slice(0, -1).includes(sheetId)}>{children}</CoverableView>
      </I18nContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
