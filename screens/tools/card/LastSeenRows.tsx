import Eye from 'lucide-react-native/icons/eye';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/cards/FactRow';
import { omitRevokedCoordinates, type Coordinates } from '@/domain/detections/coordinates';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatDateTime } from '@/lib/formatTime';
import { openMapsApp } from '@/services/location/openMapsApp';

/** The last place and the last detection each keep their own time. */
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
      {placeText === null && lastSeenAt === null && (
        <FactRow variant="caption" icon={Eye} text={t('toolCard.neverSeen')} />
      )}
      {placeText !== null && (
        <FactRow
          variant="caption"
          icon={Eye}
          text={`${t(isPlaceLatest ? 'toolCard.lastSeen' : 'toolCard.lastPlace')}: ${placeText}`}
        />
      )}
      {lastSeenAt !== null && (
        <FactRow
          variant="caption"
          icon={coordinates ? MapPinned : ScanLine}
          text={[
            `${t(isPlaceLatest ? 'toolCard.lastDetected' : 'toolCard.lastSeen')}: ${formatDateTime(t, lastSeenAt)}`,
            coordinates && t('toolCard.openMap'),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={coordinates && (() => openMap(coordinates))}
        />
      )}
    </>
  );
}
