import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

/** Starts a batch, with the tool `toolId` in it. Renders nothing for a role that cannot record results. */
export function InspectToolsButton({ toolId, variant }: { toolId?: string; variant?: 'secondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCanSubmit('recordInspections')) return null;
  return (
    <Button
      variant={variant}
      icon={ClipboardCheck}
      label={t(toolId ? 'inspections.recordResult' : 'inspections.inspectTools')}
      onPress={() => navigation.navigate('InspectTools', toolId ? { toolId } : undefined)}
    />
  );
}
