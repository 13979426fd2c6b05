import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import type { Pool } from '@/domain/pools/types';
import type { Kit, Tool } from '@/domain/tools/types';
import { RecordLabel } from '@/screens/tools/RecordLabel';

type LabelProps = PropsWithChildren<{ record: Tool | Kit | Pool }>;

/** Shows the record's QR label above the children. */
export function LabelSheet({ record, children, onClose }: LabelProps & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('toolLabels.title')} onClose={onClose}>
      <RecordLabel record={record} />
      <AppText variant="caption" isCentered>
        {t('toolLabels.printHint')}
      </AppText>
      {children}
    </Sheet>
  );
}

/** A header button that opens a `LabelSheet`. */
export function LabelButton(props: LabelProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="onBrand"
        icon={QrCode}
        label={t('toolLabels.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LabelSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
