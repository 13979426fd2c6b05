import SearchCheck from 'lucide-react-native/icons/search-check';
import { useTranslation } from 'react-i18next';

import { toToolLine } from '@/domain/custody/custodyState';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useLastChoice } from '@/hooks/useLastChoice';

import { PlaceSheet } from './PlaceSheet';

interface ReportFoundSheetProps {
  tool: Tool;
  /** Defaults to the user's last choice. */
  defaultPlaceId?: string;
  onClose(): void;
}

export function ReportFoundSheet({ tool, defaultPlaceId, onClose }: ReportFoundSheetProps) {
  const { t } = useTranslation();
  const [reportFound] = useOperation('reportFound');
  const [lastPlaceId, setLastPlaceId] = useLastChoice('foundPlace', 'places');

  async function submitReport(placeId: string): Promise<void> {
    if (
      !(await reportFound(
        { lines: [toToolLine(tool)], placeId },
        { successText: t('toolReport.foundSaved') },
      ))
    )
      return;
    setLastPlaceId(placeId);
    onClose();
  }

  return (
    <PlaceSheet
      title={t('operations.reportFound')}
      subtitle={tool.name}
      icon={SearchCheck}
      tone="success"
      label={t('toolReport.foundPlace')}
      defaultPlaceId={defaultPlaceId ?? lastPlaceId}
      onConfirm={submitReport}
      onClose={onClose}
    />
  );
}
