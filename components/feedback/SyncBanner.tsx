import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { TONE_ICONS, type Icon } from '@/components/theme/icons';
import { radii, spacing, tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';
import { useIsUpdateRequired } from '@/hooks/data/useIsUpdateRequired';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { describeSyncDelay } from '@/lib/describeSyncDelay';
import { formatFailure } from '@/lib/formatMessages';

interface BannerRowProps {
  tone: Tone;
  icon: Icon;
  text: string;
  detail?: string;
}

function BannerRow({ tone, icon: BannerIcon, text, detail }: BannerRowProps) {
  const navigation = useNavigation();
  const color = tones[tone].text;
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('SyncQueue')}
      style={[styles.banner, toneStyles[tone]]}
    >
      <BannerIcon size={20} color={color} />
      <Column gap="none" isFlexible style={styles.texts}>
        <AppText variant="captionStrong" color={color} style={styles.text}>
          {text}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color={color} numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </Column>
      <ChevronRight size={18} color={color} />
    </Touchable>
  );
}

/** An update means closing the app, so this shows only on the tabs, where no task is under way. */
function UpdateRow() {
  const { t } = useTranslation();
  const isTab = useNavigation().getState()?.type === 'tab';
  if (!useIsUpdateRequired() || !isTab) return null;
  return <BannerRow tone="warning" icon={TONE_ICONS.warning} text={t('sync.updateRequiredTitle')} />;
}

/** Shows on every screen that the phone is offline, catching up or full, and any refused change until the user dismisses it. */
export function SyncBanner() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { unsyncedCount, failedCount, latestFailure, isStorageFull, loadProgress } = status;
  // The Sync screen shows all of this in full.
  if (useRoute().name === 'SyncQueue') return null;
  const delay = describeSyncDelay(t, status);
  const countSuffix = unsyncedCount > 0 ? ` · ${t('sync.unsyncedCount', { count: unsyncedCount })}` : '';
  return (
    <>
      {latestFailure && (
        <BannerRow
          tone="danger"
          icon={TONE_ICONS.danger}
          text={t('sync.failedCount', { count: failedCount })}
          detail={formatFailure(t, latestFailure).split('\n')[0]}
        />
      )}
      {delay && (
        <BannerRow tone="warning" icon={CloudOff} text={delay.label + countSuffix} detail={delay.detail} />
      )}
      {!delay && loadProgress?.phase === 'download' && (
        <BannerRow
          tone="info"
          icon={CloudDownload}
          text={t(`sync.progress.${loadProgress.phase}`, { percent: loadProgress.percent })}
        />
      )}
      {isStorageFull && (
        <BannerRow tone="warning" icon={TONE_ICONS.warning} text={t('sync.storageFullTitle')} />
      )}
      {!delay && <UpdateRow />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
  },
  texts: { paddingVertical: spacing.xs },
  text: { fontSize: 14 },
});
