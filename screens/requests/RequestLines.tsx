import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { Button } from '@/components/forms/Button';
import { Section } from '@/components/layout/Section';
import { formatAmount } from '@/domain/materials/formatAmount';
import { assignToolKeys, groupKeyedTools } from '@/domain/pools/toolKeys';
import { countRequestedTools, getRequestLineName, listSentTools } from '@/domain/requests/requestRules';
import type { EquipmentRequest, RequestLine } from '@/domain/requests/types';
import type { Tool } from '@/domain/tools/types';
import { useHistoricalRecord, useRecordSelector } from '@/hooks/data/useRecords';

const SENT_TOOL_PAGE_SIZE = 20;

function RequestLineRow({ line, sentTools }: { line: RequestLine; sentTools: readonly Tool[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useHistoricalRecord('items', line.itemId);
  const name = useRecordSelector((view) => getRequestLineName(view, line));
  const sentCount = useRecordSelector((view) => countRequestedTools(view, line, sentTools));
  const amount = formatAmount(line.qty, item);
  return (
    <DetailRow
      icon={line.category ? Drill : Package}
      label={item ? `${name} · ${item.sku}` : name}
      value={line.category && sentTools.length > 0 ? t('requests.sentCount', { sentCount, amount }) : amount}
      onPress={item && (() => navigation.navigate('Item', { itemId: item.id }))}
    />
  );
}

/** What a request asks for, and the tools that were sent for it. */
export function RequestLines({ request }: { request: EquipmentRequest }) {
  const { t } = useTranslation();
  const sentTools = useRecordSelector((view) => listSentTools(view, request));
  const sentGroups = groupKeyedTools(assignToolKeys(sentTools));
  const [shownCount, setShownCount] = useState(SENT_TOOL_PAGE_SIZE);
  return (
    <>
      <Section title={t('requests.lines')}>
        <RowGroup>
          {request.lines.map((line, index) => (
            <RequestLineRow key={index} line={line} sentTools={sentTools} />
          ))}
        </RowGroup>
      </Section>
      {sentTools.length > 0 && (
        <Section title={t('requests.sent')} count={sentTools.length}>
          {sentGroups.slice(0, shownCount).map(({ id, tool, keys }) => (
            <ToolGroupRow key={id} tool={tool} quantity={keys.length} />
          ))}
          {sentGroups.length > shownCount && (
            <Button
              variant="text"
              isCompact
              label={t('requests.showMore')}
              onPress={() => setShownCount(shownCount + SENT_TOOL_PAGE_SIZE)}
            />
          )}
        </Section>
      )}
    </>
  );
}
