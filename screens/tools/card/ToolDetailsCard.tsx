import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Store from 'lucide-react-native/icons/store';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailRow } from '@/components/cards/DetailRow';
import { Disclosure } from '@/components/cards/Disclosure';
import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import { listPhotoSources } from '@/domain/photos/photos';
import { findCategory } from '@/domain/tools/categories';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatMoney } from '@/lib/formatMoney';
import { formatCalendarDate } from '@/lib/formatTime';

/** The filled fields of the tool's record. Only the office's replicas have its purchase. */
export function ToolDetailsCard({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const purchase = useRecord('toolPurchases', tool.id);
  const { costCents, purchaseDate, vendor, warrantyEndDate, extraFields } = purchase ?? BLANK_PURCHASE;
  const cost = costCents === null ? null : formatMoney(t, costCents, currency);
  const hasReceipt = !!purchase && listPhotoSources(purchase).length > 0;
  const requiredCards = useRecordSelector((view) =>
    findCategory(view, tool.category)?.requiredCardTypes.join(', '),
  );
  const rows = [
    { icon: IdCard, label: t('fieldNames.requiredCardTypes'), value: requiredCards },
    { icon: StickyNote, label: t('fieldNames.notes'), value: tool.notes },
    { icon: Hash, label: t('toolForm.serialNumber'), value: tool.serialNumber },
    { icon: Barcode, label: t('toolForm.barcode'), value: tool.barcode },
    { icon: Banknote, label: t('fieldNames.costCents'), value: cost },
    {
      icon: Calendar,
      label: t('fieldNames.purchaseDate'),
      value: purchaseDate && formatCalendarDate(t, purchaseDate),
    },
    { icon: Store, label: t('fieldNames.vendor'), value: vendor },
    {
      icon: ShieldCheck,
      label: t((warrantyEndDate ?? '') < today ? 'toolRecord.warrantyEnded' : 'toolRecord.warrantyUntil'),
      value: warrantyEndDate && formatCalendarDate(t, warrantyEndDate),
    },
    ...extraFields.map(({ name, value }) => ({ icon: Table, label: name, value })),
  ].flatMap(({ value, ...row }) => (value ? [{ ...row, value }] : []));
  if (rows.length === 0 && !hasReceipt) return null;
  const serialText = tool.serialNumber && t('toolRecord.serial', { serialNumber: tool.serialNumber });
  const cardText = requiredCards && `${t('fieldNames.requiredCardTypes')}: ${requiredCards}`;
  const summary = [cardText, serialText, cost, tool.notes].filter(Boolean).join(' · ');
  return (
    <Disclosure
      title={t('toolCard.details')}
      summary={isOpen ? '' : summary}
      isOpen={isOpen}
      onToggle={setIsOpen}
    >
      {rows.map((row, index) => (
        <DetailRow key={index} {...row} />
      ))}
      {hasReceipt && (
        <Column gap="xs" style={styles.receipt}>
          <AppText variant="caption">{t('toolRecord.receipt')}</AppText>
          <PhotoStrip record={purchase} />
        </Column>
      )}
    </Disclosure>
  );
}

const styles = StyleSheet.create({ receipt: { padding: spacing.gutter, paddingTop: spacing.sm } });
