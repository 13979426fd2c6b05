import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Touchable } from '@/components/layout/Touchable';
import { TONE_ICONS, type Icon } from '@/components/theme/icons';
import { radii, spacing, tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

interface BannerRowProps {
  tone: Tone;
  icon: Icon;
  text: string;
  isRounded?: boolean;
}

function BannerRow({ tone, icon: BannerIcon, text, isRounded }: BannerRowProps) {
  const navigation = useNavigation();
  const color = tones[tone].text;
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('SyncQueue')}
      style={[styles.banner, toneStyles[tone], isRounded && styles.rounded]}
    >
      <BannerIcon size={20} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
      <ChevronRight size={18} color={color} />
    </Touchable>
  );
}

/** Shows on every screen that the phone is offline, and any refused change until the user dismisses it. */
export function SyncBanner({ isRounded }: { isRounded?: boolean }) {
  const { t } = useTranslation();
  const { isOffline, unsyncedCount, failedCount } = useSyncStatus();
  const offlineText =
    unsyncedCount > 0 ? t('sync.offlineWithChanges', { count: unsyncedCount }) : t('sync.offline');
  return (
    <>
      {failedCount > 0 && (
        <BannerRow
          tone="danger"
          icon={TONE_ICONS.danger}
          text={t('sync.failedCount', { count: failedCount })}
          isRounded={isRounded}
        />
      )}
      {isOffline && <BannerRow tone="warning" icon={CloudOff} text={offlineText} isRounded={isRounded} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
  },
  rounded: { borderRadius: radii.card },
  text: { flex: 1, fontSize: 14 },
});
