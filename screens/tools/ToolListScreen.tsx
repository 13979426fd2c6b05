import Drill from 'lucide-react-native/icons/drill';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { formatMakeAndModel, ToolModelIndex } from '@/domain/tools/ToolModelIndex';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import type { ScreenProps } from '@/screens/routes';

import { ToolGroupCard } from './list/ToolGroupCard';
import { listRelatedGroups, type ToolGroup } from './list/toolGroups';
import { ToolSearchScreen } from './list/ToolSearchScreen';

const COLLAPSED_GROUP_COUNT = 3;

function RelatedGroups({ groups, toolsTitle }: { groups: ToolGroup[]; toolsTitle: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  return (
    <Column>
      <Section
        title={t('tools.related')}
        action={
          shownGroups.length < groups.length && {
            label: t('common.seeAll'),
            onPress: () => setIsExpanded(true),
          }
        }
      >
        {shownGroups.map((group) => (
          <ToolGroupCard key={group.id} group={group} />
        ))}
      </Section>
      <Section title={toolsTitle} />
    </Column>
  );
}

export function ToolListScreen({ navigation, route: { params } }: ScreenProps<'ToolList'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canSendMessage = useCanSubmit('sendMessage');
  const holder = useRecord('users', params.holderUserId);
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, params.placeId ?? null));
  const relatedGroups = useRecordSelector((view) => listRelatedGroups(view, t, params));
  const canRegister = useCanEditCatalog('registerTool');
  const modelTool = useRecordSelector((view) =>
    params.modelId ? view.getIndex(ToolModelIndex).listUnits(params.modelId)[0] : undefined,
  );
  return (
    <ToolSearchScreen
      {...params}
      title={
        holder?.displayName ||
        placeLabel ||
        modelTool?.name ||
        t(params.status ? `toolStatuses.${params.status}` : 'tools.title')
      }
      subtitle={modelTool && formatMakeAndModel(modelTool)}
      headerActions={
        modelTool
          ? canRegister && (
              <IconButton
                variant="accent"
                icon={Plus}
                label={t('toolForm.registerSame')}
                onPress={() => navigation.push('RegisterTool', { modelToolId: modelTool.id })}
              />
            )
          : canSendMessage &&
            holder?.status === 'active' &&
            holder.id !== user.id && (
              <IconButton
                variant="onBrand"
                icon={MessageSquare}
                label={t('person.sendMessage')}
                onPress={() => navigation.navigate('Conversation', { userId: holder.id })}
              />
            )
      }
      listHeader={
        relatedGroups.length > 0 ? (
          <RelatedGroups
            groups={relatedGroups}
            toolsTitle={t(holder ? 'tools.heldTools' : 'tools.expectedTools')}
          />
        ) : undefined
      }
      emptyState={<EmptyState icon={Drill} title={t('tools.emptyList')} message={t('tools.emptyListHint')} />}
    />
  );
}
