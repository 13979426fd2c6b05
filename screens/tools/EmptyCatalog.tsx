import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cards/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { hasRole } from '@/domain/roles';
import { countToolsByStatus } from '@/domain/tools/homeSummary';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';

/** Tells each role how a company without tools gets its first ones. */
export function EmptyCatalog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditCatalog('registerTool');
  const readerHintKey = hasRole(useCurrentUser(), 'manager')
    ? 'tools.noToolsManagerHint'
    : 'tools.noToolsHint';
  return (
    <EmptyState
      icon={Drill}
      title={t('tools.noTools')}
      message={t(canEdit ? 'tools.noToolsEditorHint' : readerHintKey)}
    >
      {canEdit && (
        <Button
          icon={Plus}
          label={t('tools.registerFirst')}
          onPress={() => navigation.navigate('RegisterTool')}
        />
      )}
    </EmptyState>
  );
}

export function EmptyCatalogSection() {
  const hasTools = useRecordSelector((view) =>
    countToolsByStatus(view).some(({ toolCount }) => toolCount > 0),
  );
  if (hasTools) return null;
  return (
    <Card isPadded={false}>
      <EmptyCatalog />
    </Card>
  );
}
