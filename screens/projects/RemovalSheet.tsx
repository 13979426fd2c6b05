import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';

/** Asks before an author removes their photo or comment. */
export function RemovalSheet(sheetProps: { title: string; onConfirm(): unknown; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={Trash}
      tone="danger"
      isDestructive
      message={t('tasks.removalHint')}
      confirmLabel={t('common.remove')}
    />
  );
}
