import type { TFunction } from 'i18next';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';

import { PLACE_ICONS, type Icon } from '@/components/theme/icons';
import { listKitLocationNames } from '@/domain/kits/operations';
import type { User } from '@/domain/people/types';
import type { Place } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { canHoldTools } from '@/domain/roles';
import { sortByText } from '@/domain/text';
import { countToolsAtPlace, listUserTools, type ToolScope } from '@/domain/tools/toolScope';
import type { RouteTarget } from '@/screens/routes';

/** A person, place or kit as a row that opens its tools. */
export interface ToolGroup {
  id: string;
  type: 'person' | 'place' | 'kit';
  name: string;
  detail: string;
  /** Null for a person, who gets an avatar. */
  icon: Icon | null;
  target: RouteTarget;
}

/** The count is not a field of the group, so that a transfer renders only the cards whose count changed. */
export function countGroupTools(source: RecordSource, { id, type }: ToolGroup): number {
  if (type === 'place') return countToolsAtPlace(source, id);
  return type === 'kit' ? source.countRecords('tools', 'kitId', id) : listUserTools(source, id).length;
}

function toPersonGroup(source: RecordSource, t: TFunction, user: User): ToolGroup {
  return {
    id: user.id,
    type: 'person',
    name: user.displayName,
    detail: user.status === 'disabled' ? t('tools.formerMember') : t(`roles.${user.role}`),
    icon: null,
    target: ['ToolList', { holderUserId: user.id }],
  };
}

function toPlaceGroups(source: RecordSource, t: TFunction, places: readonly Place[]): ToolGroup[] {
  return sortByText(places, (place) => place.name).map(({ id, name, type, responsibleUserId }) => ({
    id,
    type: 'place',
    name,
    detail: [t(`placeTypes.${type}`), source.getRecord('users', responsibleUserId)?.displayName]
      .filter(Boolean)
      .join(' · '),
    icon: PLACE_ICONS[type],
    target: ['ToolList', { placeId: id }],
  }));
}

function listPeople(source: RecordSource, t: TFunction): ToolGroup[] {
  const users = source
    .listRecords('users')
    .filter((user) => canHoldTools(user) || source.countRecords('tools', 'holderUserId', user.id) > 0);
  return sortByText(users, (user) => user.displayName).map((user) => toPersonGroup(source, t, user));
}

function listPlaces(source: RecordSource, t: TFunction): ToolGroup[] {
  return ['warehouse', 'van', 'jobsite', 'repair_shop'].flatMap((type) =>
    toPlaceGroups(source, t, source.queryRecords('places', 'type', type)),
  );
}

function listKits(source: RecordSource): ToolGroup[] {
  return sortByText(source.listRecords('kits'), (kit) => kit.name).map(({ id, name }) => ({
    id,
    type: 'kit',
    name,
    detail: listKitLocationNames(source, id).join(' · '),
    icon: BriefcaseBusiness,
    target: ['Kit', { kitId: id }],
  }));
}

export const TOOL_GROUPINGS = {
  people: { icon: Users, listGroups: listPeople },
  places: { icon: Truck, listGroups: listPlaces },
  kits: { icon: BriefcaseBusiness, listGroups: listKits },
};

/** Lists where else to look: a person's vans and jobsites, or a place's responsible person and its areas. */
export function listRelatedGroups(
  source: RecordSource,
  t: TFunction,
  { holderUserId, placeId }: ToolScope,
): ToolGroup[] {
  const responsibleUser = source.getRecord('users', source.getRecord('places', placeId)?.responsibleUserId);
  const places = holderUserId
    ? source.queryRecords('places', 'responsibleUserId', holderUserId)
    : source.queryRecords('places', 'parentPlaceId', placeId ?? '');
  return [
    ...(responsibleUser ? [toPersonGroup(source, t, responsibleUser)] : []),
    ...toPlaceGroups(source, t, places),
  ].filter((group) => countGroupTools(source, group) > 0);
}
