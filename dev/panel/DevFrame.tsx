import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { InputOverridesContext } from '@/components/forms/inputOverrides';
import { colors } from '@/components/theme/tokens';
import { devInputOverrides } from '@/dev/inputs/devInputOverrides';
import { useAppStore } from '@/hooks/useInterfaceStore';

import { createDevControls } from './devControls';
import { DevPanel } from './DevPanel';
import { useRadioScene } from './useRadioScene';

const PHONE_WIDTH = 390;
const MIN_SIDE_BY_SIDE_WIDTH = 760;

/** Puts the dev panel beside the app in a wide window, and behind a handle on the right edge in a narrow one. */
export function DevFrame({ children }: PropsWithChildren) {
  const store = useAppStore();
  const controls = useMemo(() => createDevControls(store), [store]);
  const isTablet = useSyncExternalStore(
    controls.tabletSwitch.subscribeToValue,
    controls.tabletSwitch.getValue,
  );
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH && !isTablet;
  const [isOpen, setIsOpen] = useState(false);
  const radioScene = useRadioScene(isWide || isOpen);
  useEffect(() => void Object.assign(globalThis, { toolmusterDev: controls }), [controls]);
  return (
    <View style={styles.frame}>
      <View style={isWide ? styles.phone : styles.fullWidth}>
        <InputOverridesContext value={devInputOverrides}>{children}</InputOverridesContext>
      </View>
      {(isWide || isOpen) && (
        <SafeAreaView style={[styles.panel, isWide ? styles.sidePanel : StyleSheet.absoluteFill]}>
          <DevPanel controls={controls} radioScene={radioScene} />
        </SafeAreaView>
      )}
      {!isWide && (
        <Pressable
          testID="dev-panel-handle"
          role="button"
          aria-label="Dev panel"
          hitSlop={12}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.navy },
  phone: { width: PHONE_WIDTH, overflow: 'hidden' },
  fullWidth: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: colors.track },
  sidePanel: { flex: 1, maxWidth: 420, marginLeft: 16 },
  handle: {
    position: 'absolute',
    right: 0,
    top: '40%',
    width: 12,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.teal,
  },
});
