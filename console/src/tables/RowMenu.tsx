import { ActionIcon, Menu } from '@mantine/core';
import { sortBy } from 'es-toolkit';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

export interface RowAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onSelect(): void;
}

export function RowMenu({ rowName, actions }: { rowName: string; actions: RowAction[] }) {
  const { t } = useTranslation();
  const buttonRef = useRef<HTMLButtonElement>(null);
  if (actions.length === 0) return null;
  const sortedActions = sortBy(actions, [({ isDestructive = false }) => isDestructive]);
  return (
    <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false} returnFocus={false}>
      <Menu.Target>
        <ActionIcon
          ref={buttonRef}
          variant="subtle"
          size={40}
          aria-label={t('console.table.actionsFor', { name: rowName })}
        >
          <Ellipsis size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {sortedActions.map(({ label, icon: Icon, isDestructive, onSelect }) => (
          <Menu.Item
            key={label}
            leftSection={<Icon size={16} />}
            color={isDestructive ? 'danger' : undefined}
            onClick={() => {
              // A dialog that the action opens returns the focus to the element that had it.
              buttonRef.current?.focus();
              onSelect();
            }}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
