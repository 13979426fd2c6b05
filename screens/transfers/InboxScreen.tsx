import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { ReasonSheet } from '@/components/sheets/ReasonSheet';
import { rejectReasonSchema } from '@/domain/custody/decisions';
import { listInboxLines } from '@/domain/custody/inbox';
import { REJECT_REASON_CODES } from '@/domain/custody/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

export function InboxScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [acceptLines] = useOperation('acceptTransferLines');
  const [rejectLines] = useOperation('rejectTransferLines');
  const [rejectedLineId, setRejectedLineId] = useState<string | null>(null);
  const rows = useRecordSelector((view) =>
    listInboxLines(view, user).flatMap(({ id, toolId }) => {
      const tool = view.getRecord('tools', toolId);
      return tool ? [{ id, tool }] : [];
    }),
  );
  return (
    <Screen title={t('tabs.Inbox')} isTab isScrollable={false}>
      <CardList
        data={rows}
        renderItem={({ item }) => (
          <ToolListCard
            tool={item.tool}
            footer={
              <Grid>
                <Button
                  variant="danger"
                  isCompact
                  label={t('operations.rejectTransferLines')}
                  onPress={() => setRejectedLineId(item.id)}
                />
                <Button
                  variant="success"
                  isCompact
                  label={t('operations.acceptTransferLines')}
                  onPress={() => acceptLines({ lineIds: [item.id] })}
                />
              </Grid>
            }
          />
        )}
      />
      {rejectedLineId && (
        <ReasonSheet
          title={t('operations.rejectTransferLines')}
          confirmLabel={t('operations.rejectTransferLines')}
          schema={rejectReasonSchema}
          reasonCodes={REJECT_REASON_CODES}
          onConfirm={(reason) =>
            rejectLines({ lineIds: [rejectedLineId], ...reason }).then(() => setRejectedLineId(null))
          }
          onClose={() => setRejectedLineId(null)}
        />
      )}
    </Screen>
  );
}
