import { Menu } from '@mantine/core';
import { sortBy } from 'es-toolkit';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';

export interface RowAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onSelect(): void;
}

interface LazyRowMenuProps {
  rowName: string;
  listActions(): RowAction[];
}

/** Renders only its button until the first click, because a closed `Menu` costs more than the rest of a row. */
export function LazyRowMenu({ rowName, listActions }: LazyRowMenuProps) {
  const { t } = useTranslation();
  const buttonRef = useRef<HTMLButtonElement>(null);
  const [isMenuMounted, setIsMenuMounted] = useState(false);
  const [isOpen, setIsOpen] = useState(false);

  function mountMenu(): void {
    flushSync(() => setIsMenuMounted(true));
    // The button inside the menu is a new element. Escape returns the focus to the element that had it.
    buttonRef.current?.focus();
    setIsOpen(true);
  }

  const button = (
    <button
      ref={buttonRef}
      type="button"
      className="row-menu-button mantine-focus-auto mantine-active"
      aria-label={t('console.table.actionsFor', { name: rowName })}
      aria-haspopup="menu"
      aria-expanded={isOpen}
      onClick={isMenuMounted ? undefined : mountMenu}
    >
      <Ellipsis size={20} />
    </button>
  );
  if (!isMenuMounted) return button;

  const sortedActions = sortBy(listActions(), [({ isDestructive = false }) => isDestructive]);
  return (
    <Menu
      opened={isOpen}
      onChange={setIsOpen}
      position="bottom-end"
      shadow="md"
      withInitialFocusPlaceholder={false}
      returnFocus={false}
    >
      <Menu.Target>{button}</Menu.Target>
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

/** Absent without `actions`. */
export function RowMenu({ rowName, actions }: { rowName: string; actions: RowAction[] }) {
  return actions.length > 0 && <LazyRowMenu rowName={rowName} listActions={() => actions} />;
}
