import { Group, Stack } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

/** The last part of a dialog. `children` are its buttons. They and `notices` stay in view. */
export function DialogFooter({ notices, children }: PropsWithChildren<{ notices?: ReactNode }>) {
  return (
    <Stack className="dialog-footer" gap="sm">
      {notices}
      <Group justify="flex-end" gap="xs">
        {children}
      </Group>
    </Stack>
  );
}
