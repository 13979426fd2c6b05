import { Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { TextAreaField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { formatAmount } from '@/domain/materials/formatAmount';
import { MAX_ORDER_LINE_COUNT, toOrderPayload, type SupplierGroup } from '@/domain/materials/purchaseOrders';
import { noteSchema } from '@/domain/schemas';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const orderFormSchema = z.object({ note: noteSchema });

interface OrderDialogProps extends DialogProps {
  group: SupplierGroup;
  onPlaced(orderId: string): void;
}

export function OrderDialog({ group, onPlaced, onClose }: OrderDialogProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const acceptsNote = useAcceptsUserContent();
  const [placeOrder] = useOperation('placeOrder');
  const form = useValidatedForm(orderFormSchema, { note: '' });
  const payload = toOrderPayload(group);
  return (
    <FormDialog
      title={t('console.reorders.newOrder')}
      submitLabel={t('reorders.createOrder')}
      size="lg"
      form={form}
      onClose={onClose}
      onSave={async ({ note }, options) => {
        const submission = await placeOrder({ ...payload, note }, options);
        const [order] = submission?.listWrittenRecords('purchaseOrders') ?? [];
        if (order) onPlaced(order.id);
        return order;
      }}
    >
      <Text fw={600}>{group.supplier ?? t('reorders.noSupplier')}</Text>
      <Table withTableBorder aria-label={t('console.reorders.items')}>
        <Table.Tbody>
          {payload.lines.map(({ itemId, qty }) => {
            const item = view.getRecord('items', itemId);
            return (
              <Table.Tr key={itemId}>
                <Table.Td style={{ overflowWrap: 'anywhere' }}>{item?.name}</Table.Td>
                <Table.Td ta="right">{formatAmount(qty, item)}</Table.Td>
              </Table.Tr>
            );
          })}
        </Table.Tbody>
      </Table>
      {group.reorders.length > MAX_ORDER_LINE_COUNT && (
        <Notice tone="info" text={t('console.reorders.lineLimit', { maximum: MAX_ORDER_LINE_COUNT })} />
      )}
      {acceptsNote && (
        <TextAreaField
          control={form.control}
          name="note"
          label={t('console.reorders.note')}
          description={t('console.reorders.noteHint')}
          isOptional
        />
      )}
      <Text size="sm" c="dimmed">
        {t('console.reorders.sendHint')}
      </Text>
    </FormDialog>
  );
}
