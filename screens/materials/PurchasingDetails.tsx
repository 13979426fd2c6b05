import Barcode from 'lucide-react-native/icons/barcode';
import Hash from 'lucide-react-native/icons/hash';
import Receipt from 'lucide-react-native/icons/receipt';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Section } from '@/components/layout/Section';
import { spacing } from '@/components/theme/tokens';
import type { Item } from '@/domain/materials/types';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatPrice } from '@/lib/formatMoney';

/** The filled purchasing fields of `item`. Only the phones of the office have its unit cost. */
export function PurchasingDetails({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const unitCostCents = useRecordSelector((view) => getPriceCents(view, item.id, today));
  const unitCostText = unitCostCents === null ? null : formatPrice(t, unitCostCents, currency);
  const rows = [
    { icon: Store, label: t('fieldNames.supplier'), value: item.supplier },
    { icon: Hash, label: t('fieldNames.partNumber'), value: item.partNumber },
    { icon: Barcode, label: t('fieldNames.barcode'), value: item.barcode },
    { icon: Receipt, label: t('fieldNames.unitCostCents'), value: unitCostText },
  ].flatMap(({ value, ...row }) => (value ? <DetailRow key={row.label} value={value} {...row} /> : []));
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      <Section title={t('materials.details')}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.cardGap } });
