import { Group, Paper, Stack, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { ToolStatusPill } from '@/console/src/components/StatusPill';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { getToolLocationName } from '@/domain/custody/destinations';
import { mergeToolFields, pickLaterCustody } from '@/domain/merging/mergedFields';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useRecordView } from '@/hooks/data/useRecords';

import { TextList } from './TextList';

export function MergePreview({ survivor, duplicate }: { survivor: Tool; duplicate: Tool }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const tool = mergeToolFields(view, survivor, duplicate);
  const { assetNo } = survivor;
  const damagedTool = [survivor, duplicate].find(({ isDamaged }) => isDamaged);
  const [first, second] = [survivor.serialNumber, duplicate.serialNumber];
  const leftKit = duplicate.kitId !== tool.kitId && view.getRecord('kits', duplicate.kitId);
  const warnings = compact([
    first &&
      second &&
      normalizeCode(first) !== normalizeCode(second) &&
      t('console.merge.serials', { first, second }),
    survivor.bleTagId && duplicate.bleTagId && t('console.merge.tag', { assetNo: duplicate.assetNo }),
    leftKit && t('console.merge.kit', { assetNo: duplicate.assetNo, name: leftKit.name }),
  ]);
  return (
    <>
      <Paper component="section" aria-label={t('console.merge.result')} withBorder p="sm">
        <Stack gap="xs">
          <Text fw={600}>{t('console.merge.result')}</Text>
          <Group gap="xs">
            <ToolStatusPill status={getDisplayStatus(view, tool)} />
            <Text size="sm">{getToolLocationName(view, tool)}</Text>
          </Group>
          <TextList
            texts={compact([
              t('console.merge.custody', { assetNo: pickLaterCustody(survivor, duplicate).assetNo }),
              damagedTool && t('console.merge.damage', { assetNo: damagedTool.assetNo }),
              t('console.merge.labels', { assetNo }),
              t('console.merge.history'),
              t('console.merge.details', { assetNo, otherAssetNo: duplicate.assetNo }),
            ])}
          />
          <Text size="sm" c="dimmed">
            {t('console.removal.restoreHint')}
          </Text>
        </Stack>
      </Paper>
      {warnings.length > 0 && <Notice tone="warning" text={warnings.join('\n')} />}
    </>
  );
}
