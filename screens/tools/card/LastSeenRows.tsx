import Eye from 'lucide-react-native/icons/eye';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/cards/DetailRow';
import { omitRevokedCoordinates, type Coordinates } from '@/domain/detections/coordinates';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatDateTime } from '@/lib/formatTime';
import { openMapsApp } from '@/services/location/openMapsApp';

/** Rows for a `RowGroup`. The last place and the last detection each keep their own time. */
export function LastSeenRows({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const pushToast = useToaster();
  const {
    lastSeenLat: lat,
    lastSeenLng: lng,
    lastSeenAt,
    lastSeenPlaceAt,
  } = omitRevokedCoordinates(useCompany(), tool);
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, tool.lastSeenPlaceId));
  const placeText =
    placeLabel && lastSeenPlaceAt ? `${placeLabel} · ${formatDateTime(t, lastSeenPlaceAt)}` : null;
  const isPlaceLatest = placeText !== null && (lastSeenPlaceAt ?? 0) >= (lastSeenAt ?? 0);
  const coordinates = lat === null || lng === null ? undefined : { lat, lng };

  function openMap(position: Coordinates): void {
    openMapsApp(position).catch(() => pushToast({ tone: 'danger', text: t('toolCard.noMapsApp', position) }));
  }

  return (
    <>
      {(placeText !== null || lastSeenAt === null) && (
        <DetailRow
          icon={Eye}
          label={t(placeText && !isPlaceLatest ? 'toolCard.lastPlace' : 'toolCard.lastSeen')}
          value={placeText ?? t('toolCard.neverSeen')}
        />
      )}
      {lastSeenAt !== null && (
        <DetailRow
          icon={coordinates ? MapPinned : ScanLine}
          label={t(isPlaceLatest ? 'toolCard.lastDetected' : 'toolCard.lastSeen')}
          value={[formatDateTime(t, lastSeenAt), coordinates && t('toolCard.openMap')]
            .filter(Boolean)
            .join(' · ')}
          onPress={coordinates && (() => openMap(coordinates))}
        />
      )}
    </>
  );
}
