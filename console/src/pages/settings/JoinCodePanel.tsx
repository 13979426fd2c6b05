import { Button, CopyButton, Group, Text } from '@mantine/core';
import { Check, Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { Panel } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { createRandomCode } from '@/console/src/randomCodes';
import { formatJoinCode, JOIN_CODE_LENGTH } from '@/domain/company/joinCodes';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany, useRecord } from '@/hooks/data/useRecords';

export function JoinCodePanel() {
  const { t } = useTranslation();
  const joinCode = formatJoinCode(useRecord('companySecrets', useCompany().id)?.joinCode ?? '');
  const [replaceJoinCode] = useOperation('replaceJoinCode');
  const [dialog, openDialog] = useDialog();
  const confirmReplacement = () =>
    openDialog((props) => (
      <ConfirmDialog
        title={t('console.settings.replaceCodeTitle')}
        message={t('console.settings.replaceCodeHint')}
        confirmLabel={t('console.settings.replaceCode')}
        onConfirm={() => replaceJoinCode({ joinCode: createRandomCode(JOIN_CODE_LENGTH) })}
        {...props}
      />
    ));
  return (
    <Panel title={t('auth.joinCodeLabel')} description={t('console.settings.joinCodeHint')}>
      <Group gap="xs">
        <Text ff="heading" fw={800} fz={28} lts={2} mr="auto">
          {joinCode}
        </Text>
        <CopyButton value={joinCode}>
          {({ copied, copy }) => (
            <Button
              variant="default"
              leftSection={copied ? <Check size={16} /> : <Copy size={16} />}
              onClick={copy}
            >
              {t(copied ? 'console.settings.copied' : 'console.settings.copy')}
            </Button>
          )}
        </CopyButton>
        <Button variant="default" onClick={confirmReplacement}>
          {t('console.settings.replaceCode')}
        </Button>
      </Group>
      {dialog}
    </Panel>
  );
}
