import SearchCheck from 'lucide-react-native/icons/search-check';
import { useTranslation } from 'react-i18next';

import { toQuantityLine } from '@/domain/custody/custodyState';
import { isRepairShop } from '@/domain/places/repairShops';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useLastChoice } from '@/hooks/useLastChoice';
import { formatToolName } from '@/screens/transfers/formatToolNames';

import { PlaceSheet } from './PlaceSheet';

interface ReportFoundSheetProps {
  tool: Tool;
  /** For a unit of a pool, how many like it were found. */
  quantity?: number;
  /** Defaults to the user's last choice. */
  defaultPlaceId?: string;
  onClose(): void;
}

export function ReportFoundSheet({ tool, quantity = 1, defaultPlaceId, onClose }: ReportFoundSheetProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [reportFound] = useOperation('reportFound');
  const [lastPlaceId, setLastPlaceId] = useLastChoice('foundPlace', 'places');

  async function submitReport(placeId: string): Promise<void> {
    if (
      !(await reportFound(
        { lines: [toQuantityLine(tool, quantity)], placeId },
        { successText: t('toolReport.foundSaved') },
      ))
    )
      return;
    if (!isRepairShop(view, placeId)) setLastPlaceId(placeId);
    onClose();
  }

  return (
    <PlaceSheet
      title={t('operations.reportFound')}
      subtitle={formatToolName(t, view, tool, quantity)}
      icon={SearchCheck}
      tone="success"
      label={t('toolReport.foundPlace')}
      defaultPlaceId={defaultPlaceId ?? lastPlaceId}
      includedPlaceId={tool.expectedPlaceId}
      onConfirm={submitReport}
      onClose={onClose}
    />
  );
}
