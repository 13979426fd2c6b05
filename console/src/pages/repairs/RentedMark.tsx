import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { getRentalTone } from '@/components/theme/dueTones';
import { tones } from '@/components/theme/tokens';
import type { RentedTool } from '@/domain/tools/types';
import { useToday } from '@/hooks/interface/useToday';
import { formatRentalStatus } from '@/lib/formatRentals';

/** A line under the name of a rented tool in a table. */
export function RentedMark({ tool: { offRentDate } }: { tool: RentedTool }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Text fz="xs" lh="inherit" fw={700} c={tones[getRentalTone(offRentDate, today)].text}>
      {formatRentalStatus(t, offRentDate, today)}
    </Text>
  );
}
