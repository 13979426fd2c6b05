import { SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';

import { Page } from '@/console/src/components/Page';

import { RentalsTable } from './RentalsTable';
import { RepairsTable } from './RepairsTable';

const REPAIRS_PATH = '/repairs';
const RENTALS_PATH = '/repairs/rentals';

export function RepairsPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const showsRentals = useParams().tableName === 'rentals';
  const title = t('console.sections.repairs');
  return (
    <Page
      title={title}
      actions={
        <SegmentedControl
          aria-label={title}
          data={[
            { value: REPAIRS_PATH, label: t('repairs.title') },
            { value: RENTALS_PATH, label: t('rentals.title') },
          ]}
          value={showsRentals ? RENTALS_PATH : REPAIRS_PATH}
          onChange={(path) => navigate(path)}
        />
      }
    >
      {showsRentals ? <RentalsTable /> : <RepairsTable />}
    </Page>
  );
}
