import { Button } from '@mantine/core';

import type { RowAction } from '@/console/src/tables/RowMenu';

export function ActionButton({ action }: { action: RowAction | false }) {
  if (!action) return null;
  return (
    <Button variant="default" leftSection={<action.icon size={16} />} onClick={action.onSelect}>
      {action.label}
    </Button>
  );
}
