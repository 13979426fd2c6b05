import { Box, Button, type ButtonProps } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

interface ToolbarButtonProps extends ButtonProps {
  icon: LucideIcon;
  label: string;
  onClick?(): void;
}

/** Shows only its icon on a phone, so that a table's buttons fit one row. */
export function ToolbarButton({ icon: Icon, label, ...buttonProps }: ToolbarButtonProps) {
  return (
    <Button variant="default" aria-label={label} px={{ base: 9, xs: 'sm' }} {...buttonProps}>
      <Icon size={16} />
      <Box component="span" ml="xs" visibleFrom="xs">
        {label}
      </Box>
    </Button>
  );
}
