import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import type { Kit, Tool } from '@/domain/tools/types';
import { RecordLabel } from '@/screens/tools/RecordLabel';

/** A header button that shows the record's QR label in a sheet, above the children. */
export function LabelButton({ record, children }: PropsWithChildren<{ record: Tool | Kit }>) {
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
      {isOpen && (
        <Sheet title={t('toolLabels.title')} onClose={() => setIsOpen(false)}>
          <RecordLabel record={record} />
          <AppText variant="caption" isCentered>
            {t('toolLabels.printHint')}
          </AppText>
          {children}
        </Sheet>
      )}
    </>
  );
}
