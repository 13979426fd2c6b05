import { compact, difference } from 'es-toolkit';

import { RowMenu, type RowAction } from '@/console/src/tables/RowMenu';

import { ActionButton } from './ActionButton';

interface ActionBarProps {
  /** Names the menu for a screen reader. */
  subjectName: string;
  actions: (RowAction | false)[];
  maxButtonCount: number;
}

/** Shows the first of `actions` as buttons, and the rest in a menu. A destructive action is always in the menu. */
export function ActionBar({ subjectName, actions, maxButtonCount }: ActionBarProps) {
  const offeredActions = compact(actions);
  const buttonActions = offeredActions.filter((action) => !action.isDestructive).slice(0, maxButtonCount);
  return (
    <>
      {buttonActions.map((action) => (
        <ActionButton key={action.label} action={action} />
      ))}
      <RowMenu rowName={subjectName} actions={difference(offeredActions, buttonActions)} />
    </>
  );
}
