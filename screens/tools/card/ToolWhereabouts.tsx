import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FactRow, type Fact } from '@/components/cards/FactRow';
import { Column } from '@/components/layout/Stack';
import { PLACE_ICONS, TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { spacing } from '@/components/theme/tokens';
import { getCustodian } from '@/domain/custody/custodians';
import { getToolLocationName } from '@/domain/custody/destinations';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import type { ToolScope } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';

import { LastSeenRows } from './LastSeenRows';

/** Says who has the tool and where it should be. The first line is the answer, and nothing absent gets a line. */
export function ToolWhereabouts({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingLine = useRecord('transferLines', tool.pendingLineId);
  const destinationName = useRecordSelector((view) => getToolLocationName(view, tool));
  const rootPlace = useRecordSelector((view) => getRootPlace(view, tool.expectedPlaceId));
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, tool.expectedPlaceId));
  const custodian = useRecordSelector((view) => getCustodian(view, tool));
  const person = useRecord('users', custodian?.userId);
  const kit = useRecord('kits', tool.kitId);

  function openToolList(scope: ToolScope): void {
    navigation.dispatch(StackActions.push('ToolList', scope));
  }

  function getPlaceRelation() {
    if (tool.holderUserId || tool.status === 'missing') return 'expected';
    if (pendingLine) return 'origin';
    return rootPlace?.type === 'van' ? 'van' : 'place';
  }

  const personFact = custodian &&
    person && {
      icon: UserRound,
      text: t(`toolRecord.whereabouts.${pendingLine && tool.holderUserId ? 'sender' : custodian.relation}`, {
        name: person.displayName,
      }),
      onPress: () => openToolList({ holderUserId: person.id }),
    };
  const placeFact = rootPlace && {
    icon: PLACE_ICONS[rootPlace.type],
    text: t(`toolRecord.whereabouts.${getPlaceRelation()}`, { name: placeLabel }),
    onPress: () => openToolList({ placeId: tool.expectedPlaceId ?? rootPlace.id }),
  };
  const facts: Fact[] = compact([
    pendingLine && {
      icon: TOOL_STATUS_ICONS.in_transit,
      text: t('toolRecord.whereabouts.destination', { name: destinationName }),
      onPress: () => navigation.navigate('TransferDetail', { transferId: pendingLine.transferId }),
    },
    ...(custodian?.relation === 'responsible' ? [placeFact, personFact] : [personFact, placeFact]),
  ]);

  return (
    <Column testID="tool-whereabouts" gap="none" style={styles.facts}>
      {facts.map((fact, index) => (
        <FactRow key={index} {...fact} variant={index === 0 ? 'label' : 'body'} />
      ))}
      {facts.length === 0 && tool.status !== 'retired' && (
        <FactRow icon={MapPinOff} text={t('toolCard.noPlace')} />
      )}
      {kit && (
        <FactRow
          icon={BriefcaseBusiness}
          text={t('toolRecord.whereabouts.kit', { name: kit.name })}
          onPress={() => navigation.navigate('Kit', { kitId: kit.id })}
        />
      )}
      <LastSeenRows tool={tool} />
    </Column>
  );
}

const styles = StyleSheet.create({ facts: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
