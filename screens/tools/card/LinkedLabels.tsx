import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { IconButton } from '@/components/forms/IconButton';
import { Section } from '@/components/layout/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

export function LinkedLabels({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const canUnlink = useCanSubmit('unlinkToolLabel');
  const [unlinkLabel] = useOperation('unlinkToolLabel');
  const [selectedCode, setSelectedCode] = useSheetSubject<string>((code) => tool.aliasCodes.includes(code));
  if (tool.aliasCodes.length === 0) return null;
  return (
    <Section title={t('toolLabels.linked')}>
      {tool.aliasCodes.map((code) => (
        <ListCard
          key={code}
          icon={Link}
          title={code}
          trailing={
            canUnlink && (
              <IconButton
                icon={Unlink}
                label={`${t('operations.unlinkToolLabel')}: ${code}`}
                onPress={() => setSelectedCode(code)}
              />
            )
          }
        />
      ))}
      {selectedCode !== null && (
        <ConfirmSheet
          title={t('operations.unlinkToolLabel')}
          subtitle={selectedCode}
          message={t('toolLabels.unlinkMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => unlinkLabel({ toolId: tool.id, scannedCode: selectedCode })}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </Section>
  );
}
