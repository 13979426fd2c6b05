import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/forms/IconButton';
import type { Tool } from '@/domain/tools/types';

import { ToolListCard } from './ToolListCard';

/** A tool in the member list of a form. */
export function RemovableToolCard({ tool, onRemove }: { tool: Tool; onRemove(tool: Tool): void }) {
  const { t } = useTranslation();
  return (
    <ToolListCard
      tool={tool}
      onPress={undefined}
      trailing={
        <IconButton
          icon={X}
          label={`${t('common.remove')}: ${tool.assetNo}`}
          onPress={() => onRemove(tool)}
        />
      }
    />
  );
}
