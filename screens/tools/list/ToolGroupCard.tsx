import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { ListCard } from '@/components/cards/ListCard';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { countGroupTools, type ToolGroup } from './toolGroups';

export function ToolGroupCard({ group }: { group: ToolGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, detail, icon, target } = group;
  const toolCount = useRecordSelector((view) => countGroupTools(view, group));
  return (
    <ListCard
      title={name}
      subtitle={[t('tools.toolCount', { count: toolCount }), detail].filter(Boolean).join(' · ')}
      {...(icon ? { icon } : { leading: <Avatar name={name} /> })}
      onPress={() => navigation.dispatch(StackActions.push(target[0], target[1]))}
    />
  );
}
