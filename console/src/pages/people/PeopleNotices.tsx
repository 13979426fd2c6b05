import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Notice } from '@/console/src/components/Notice';
import { listRecoveryRows } from '@/console/src/pages/reports/reportRows';
import { listUndeliveredInvites } from '@/domain/people/invites';
import { useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';

/** Points to the join requests, undelivered invites and unrecovered tools that wait for the office. */
export function PeopleNotices() {
  const { t } = useTranslation();
  const pendingCount = useRecordQuery('users', 'status', 'pending').length;
  const undeliveredCount = useRecordSelector((view) => listUndeliveredInvites(view).length);
  const recoveryCount = useRecordSelector((view) => listRecoveryRows(view).length);
  const notices = [
    { count: pendingCount, key: 'console.people.pendingNotice', path: '/people?state=pending' },
    { count: undeliveredCount, key: 'console.people.undeliveredNotice', path: '/people?state=undelivered' },
    { count: recoveryCount, key: 'console.people.recoveryNotice', path: '/reports/recovery' },
  ] as const;
  return notices
    .filter(({ count }) => count > 0)
    .map(({ count, key, path }) => (
      <Notice
        key={key}
        tone="warning"
        text={t(key, { count })}
        action={
          <Button component={Link} to={path} variant="default">
            {t('console.common.review')}
          </Button>
        }
      />
    ));
}
