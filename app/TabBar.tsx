import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Drill from 'lucide-react-native/icons/drill';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Menu from 'lucide-react-native/icons/menu';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/feedback/CountBadge';
import { AppText } from '@/components/layout/AppText';
import { Touchable } from '@/components/layout/Touchable';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { listInboxLines } from '@/domain/custody/inbox';
import { listInboxToolRequests } from '@/domain/custody/toolRequests';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

const TAB_ICONS = { Home: House, Tools: Drill, Scan: ScanLine, Inbox, Menu };
const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof typeof TAB_ICONS)[];

/** The four tabs around the Scan button, which opens the scanner on top of them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const inboxCount = useRecordSelector(
    (view) => listInboxLines(view, user).length + listInboxToolRequests(view, user).length,
  );
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name) => {
        const TabSymbol = TAB_ICONS[name];
        const label = t(`tabs.${name}`);
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? colors.brand : colors.secondaryText;
        const badgeCount = name === 'Inbox' ? inboxCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, total: badgeCount }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.symbol, isActive && styles.activeSymbol, name === 'Scan' && styles.scanSymbol]}
            >
              {name === 'Scan' ? (
                <TabSymbol size={28} strokeWidth={2.4} color={colors.navy} />
              ) : (
                <TabSymbol size={24} strokeWidth={isActive ? 2.4 : 1.8} color={color} />
              )}
              <CountBadge count={badgeCount} />
            </View>
            <AppText
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: 6, gap: 1 },
  symbol: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  activeSymbol: { backgroundColor: colors.selected },
  scanSymbol: {
    width: 56,
    height: 48,
    marginTop: -spacing.gutter,
    borderRadius: 16,
    backgroundColor: colors.accent,
  },
});
