import { Box, Button, type ButtonProps } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

interface ToolbarButtonProps extends ButtonProps {
  icon: LucideIcon;
  label: string;
  onClick?(): void;
}

/**
 * Shows only its icon on a phone, so that a table's buttons fit one row. A responsive style prop on the button would
 * put a `style` element before it, and `Button.Group` would no longer round its corners.
 */
export function ToolbarButton({ icon: Icon, label, ...buttonProps }: ToolbarButtonProps) {
  return (
    <Button variant="default" aria-label={label} px={9} {...buttonProps}>
      <Icon size={16} />
      <Box component="span" ml="xs" mr={3} visibleFrom="xs">
        {label}
      </Box>
    </Button>
  );
}
