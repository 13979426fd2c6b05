import { StackActions, useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Section } from '@/components/layout/Section';
import { PLACE_ICONS, TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { getCustodian } from '@/domain/custody/custodians';
import { getToolLocationName } from '@/domain/custody/destinations';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import type { ToolScope } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';

import { LastSeenRows } from './LastSeenRows';

/** Who has the tool, where it should be and where it was last seen. */
export function ToolWhereabouts({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingLine = useRecord('transferLines', tool.pendingLineId);
  const destinationName = useRecordSelector((view) => getToolLocationName(view, tool));
  const rootPlace = useRecordSelector((view) => getRootPlace(view, tool.expectedPlaceId));
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, tool.expectedPlaceId));
  const custodian = useRecordSelector((view) => getCustodian(view, tool));
  const person = useRecord('users', custodian?.userId);

  function openToolList(scope: ToolScope): void {
    navigation.dispatch(StackActions.push('ToolList', scope));
  }

  return (
    <RowGroup>
      {pendingLine && (
        <DetailRow
          icon={TOOL_STATUS_ICONS.in_transit}
          label={t('toolCard.destination')}
          value={destinationName}
          onPress={() => navigation.navigate('TransferDetail', { transferId: pendingLine.transferId })}
        />
      )}
      <DetailRow
        icon={UserRound}
        label={t(`toolCard.${custodian?.relation ?? 'holder'}`)}
        value={person?.displayName ?? t('toolCard.nobody')}
        onPress={person && (() => openToolList({ holderUserId: person.id }))}
      />
      <DetailRow
        icon={rootPlace ? PLACE_ICONS[rootPlace.type] : MapPin}
        label={t('toolCard.expectedPlace')}
        value={placeLabel || t(tool.holderUserId ? 'toolCard.withHolder' : 'toolCard.noPlace')}
        onPress={rootPlace && (() => openToolList({ placeId: tool.expectedPlaceId ?? rootPlace.id }))}
      />
      <LastSeenRows tool={tool} />
    </RowGroup>
  );
}

export function ToolIdentifiers({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kit = useRecord('kits', tool.kitId);
  if (!kit && !tool.serialNumber && !tool.barcode) return null;
  return (
    <Section title={t('toolCard.details')}>
      <RowGroup>
        {kit && (
          <DetailRow
            icon={BriefcaseBusiness}
            label={t('kits.kit')}
            value={kit.name}
            onPress={() => navigation.navigate('Kit', { kitId: kit.id })}
          />
        )}
        {!!tool.serialNumber && (
          <DetailRow icon={Hash} label={t('toolForm.serialNumber')} value={tool.serialNumber} />
        )}
        {!!tool.barcode && <DetailRow icon={Barcode} label={t('toolForm.barcode')} value={tool.barcode} />}
      </RowGroup>
    </Section>
  );
}
