import { useNavigation } from '@react-navigation/native';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Nfc from 'lucide-react-native/icons/nfc';
import Radar from 'lucide-react-native/icons/radar';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { MenuRow } from '@/components/cards/MenuRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { OlderPageFooter } from '@/components/feedback/OlderPageFooter';
import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import type { CountMethod } from '@/domain/counts/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useAppSelector } from '@/hooks/useInterfaceStore';
import { useBleStatus } from '@/hooks/useTagSweep';
import { BluetoothNotice } from '@/screens/tags/BluetoothNotice';
import { NfcReadSheet } from '@/screens/tags/NfcReadSheet';
import { useOpenLink } from '@/screens/tags/useLinks';
import { useNfcAvailability } from '@/screens/tags/useNfcSession';

import { DraftCountCard, PastCountCard } from './CountCards';
import { usePastCounts } from './usePastCounts';

const JOB_ICONS = { find: Radar, ble: BluetoothSearching, scan: ScanLine, nfc: Nfc };

function JobRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const placeOptions = usePlaceOptions();
  const canCount = useCanSubmit('submitCount');
  const hasBluetooth = !useBleStatus().blocker;
  const hasNfc = useNfcAvailability().data !== 'unsupported';
  const [openSheet, setOpenSheet] = useState<CountMethod | 'nfc' | null>(null);

  function renderRow(job: keyof typeof JOB_ICONS) {
    return (
      <MenuRow
        icon={JOB_ICONS[job]}
        label={t(`counts.jobs.${job}.label`)}
        detail={t(`counts.jobs.${job}.detail`)}
        onPress={() => (job === 'find' ? navigation.navigate('FindNearby') : setOpenSheet(job))}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {hasBluetooth && renderRow('find')}
        {hasBluetooth && canCount && renderRow('ble')}
        {canCount && renderRow('scan')}
        {hasNfc && renderRow('nfc')}
      </RowGroup>
      {openSheet === 'nfc' && <NfcReadSheet onLink={openLink} onClose={() => setOpenSheet(null)} />}
      {openSheet && openSheet !== 'nfc' && (
        <PickerSheet
          title={t('counts.choosePlace')}
          options={placeOptions}
          onSelect={(placeId) => navigation.navigate('Count', { placeId, method: openSheet })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function DraftCountsSection() {
  const { t } = useTranslation();
  const drafts = Object.entries(useAppSelector((state) => state.countDraft));
  if (drafts.length === 0) return null;
  return (
    <Section title={t('counts.notSubmitted')}>
      {drafts.map(([placeId, draft]) => (
        <DraftCountCard key={placeId} placeId={placeId} draft={draft} />
      ))}
    </Section>
  );
}

export function FindAndCountScreen() {
  const { t } = useTranslation();
  const { counts, ...pager } = usePastCounts();
  return (
    <Screen title={t('counts.hubTitle')} isScrollable={false}>
      <CardList
        data={counts}
        renderItem={({ item }) => <PastCountCard count={item} />}
        ListHeaderComponent={
          <Column gap="gutter">
            <BluetoothNotice />
            <JobRows />
            <DraftCountsSection />
            <Section title={t('counts.pastCounts')} />
          </Column>
        }
        ListEmptyComponent={
          <HistoryGate>
            <EmptyState
              icon={ClipboardList}
              title={t('counts.noCounts')}
              message={t('counts.noCountsHint')}
            />
          </HistoryGate>
        }
        ListFooterComponent={
          <OlderPageFooter
            pager={pager}
            label={t('counts.loadOlder')}
            failureMessage={t('counts.olderNeedsConnection')}
          />
        }
      />
    </Screen>
  );
}
