import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/components/theme/tokens';

import { HINT_ROW, type CounterRow } from './counterSections';

const MIN_TWO_COLUMN_WIDTH = 700;

interface CounterLayoutProps {
  entryRows: CounterRow[];
  /** What the person still has or, without one, who has not signed. */
  otherRows: CounterRow[];
  renderScanner(style: StyleProp<ViewStyle>): ReactNode;
  renderRows(rows: CounterRow[]): ReactNode;
  personBar: ReactNode;
}

/** One column on a phone. On a tablet the person and their list are beside the scanner and what they still have. */
export function CounterLayout({
  entryRows,
  otherRows,
  renderScanner,
  renderRows,
  personBar,
}: CounterLayoutProps) {
  const [isWide, setIsWide] = useState(false);
  const showsHint = entryRows.length === 0 && (isWide || otherRows[0]?.id !== 'held');
  const listRows = showsHint ? [HINT_ROW] : entryRows;
  return (
    <View
      style={styles.columns}
      onLayout={({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= MIN_TWO_COLUMN_WIDTH)}
    >
      <View style={styles.scannerColumn}>
        {renderScanner(isWide ? styles.largeScanner : styles.smallScanner)}
        {!isWide && personBar}
        {renderRows(isWide ? otherRows : [...listRows, ...otherRows])}
      </View>
      {isWide && (
        <View style={styles.listColumn}>
          {personBar}
          {renderRows(listRows)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  scannerColumn: { flex: 5 },
  listColumn: { flex: 6, borderLeftWidth: 1, borderLeftColor: colors.border },
  smallScanner: { height: 176 },
  largeScanner: { height: 240 },
});
