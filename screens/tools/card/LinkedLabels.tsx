import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { IconButton } from '@/components/forms/IconButton';
import { Section } from '@/components/layout/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Kit, Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

interface LinkedLabelListProps {
  aliasCodes: readonly string[];
  canUnlink: boolean;
  unlinkMessage: string;
  onUnlink(scannedCode: string): unknown;
}

function LinkedLabelList({ aliasCodes, canUnlink, unlinkMessage, onUnlink }: LinkedLabelListProps) {
  const { t } = useTranslation();
  const [selectedCode, setSelectedCode] = useSheetSubject<string>((code) => aliasCodes.includes(code));
  if (aliasCodes.length === 0) return null;
  return (
    <Section title={t('toolLabels.linked')}>
      {aliasCodes.map((code) => (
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
          message={unlinkMessage}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => onUnlink(selectedCode)}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </Section>
  );
}

export function LinkedLabels({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const [unlinkLabel] = useOperation('unlinkToolLabel');
  return (
    <LinkedLabelList
      aliasCodes={tool.aliasCodes}
      canUnlink={useCanSubmit('unlinkToolLabel')}
      unlinkMessage={t('toolLabels.unlinkMessage')}
      onUnlink={(scannedCode) => unlinkLabel({ toolId: tool.id, scannedCode })}
    />
  );
}

export function LinkedKitLabels({ kit }: { kit: Kit }) {
  const { t } = useTranslation();
  const [unlinkLabel] = useOperation('unlinkKitLabel');
  return (
    <LinkedLabelList
      aliasCodes={kit.aliasCodes}
      canUnlink={useCanSubmit('unlinkKitLabel')}
      unlinkMessage={t('labelLinks.kitUnlinkMessage')}
      onUnlink={(scannedCode) => unlinkLabel({ kitId: kit.id, scannedCode })}
    />
  );
}
