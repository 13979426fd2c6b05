import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import type { Tool } from '@/domain/tools/types';
import { ReinstateSheet } from '@/screens/tools/sheets/LifecycleSheets';
import { ReportFoundSheet } from '@/screens/tools/sheets/ReportFoundSheet';

const ACTIONS = {
  reportFound: { icon: SearchCheck, ActionSheet: ReportFoundSheet },
  reinstateTool: { icon: ArchiveRestore, ActionSheet: ReinstateSheet },
};

/** The one action that puts a missing or retired tool back in service. */
export function RecoveryButton({ op, tool }: { op: keyof typeof ACTIONS; tool: Tool }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, ActionSheet } = ACTIONS[op];
  return (
    <>
      <Button variant="accent" icon={icon} label={t(`operations.${op}`)} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet tool={tool} onClose={() => setIsOpen(false)} />}
    </>
  );
}
