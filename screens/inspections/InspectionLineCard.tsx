import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceGroup } from '@/components/forms/Choice';
import { IconButton } from '@/components/forms/IconButton';
import type { InspectionBatchRow } from '@/domain/inspections/inspectionBatch';
import { INSPECTION_OUTCOMES, type Inspection } from '@/domain/inspections/types';
import { createFailure } from '@/domain/operations/errors';
import { formatFailure } from '@/lib/formatMessages';

interface InspectionLineCardProps {
  row: InspectionBatchRow;
  outcome?: Inspection['outcome'];
  onChange(outcome: Inspection['outcome']): void;
  onRemove(): void;
}

export function InspectionLineCard({
  row: { tool, inspection, errorCode },
  outcome,
  onChange,
  onRemove,
}: InspectionLineCardProps) {
  const { t } = useTranslation();
  return (
    <ToolListCard
      tool={tool}
      subtitle={inspection ? `${tool.assetNo} · ${inspection.schedule.name}` : tool.assetNo}
      onPress={undefined}
      pills={outcome === 'fail' && <StatusPill tone="danger" label={t('inspections.results.fail')} />}
      footer={
        errorCode ? (
          <Notice tone="danger" message={formatFailure(t, createFailure(errorCode))} />
        ) : (
          <ChoiceGroup
            layout="chip"
            label={t('inspections.resultOf', { name: tool.assetNo })}
            options={INSPECTION_OUTCOMES.map((id) => ({ id, label: t(`inspections.outcomes.${id}`) }))}
            value={outcome}
            onChange={onChange}
          />
        )
      }
      trailing={
        <IconButton
          variant="plain"
          icon={X}
          label={t('transfers.batch.remove', { name: tool.name })}
          onPress={onRemove}
        />
      }
    />
  );
}
