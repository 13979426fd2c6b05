import { useWindowEvent } from '@mantine/hooks';

const TYPING_TARGETS =
  'input:not([type=checkbox], [type=radio]), textarea, select, [role=menu], [role=dialog]';

/**
 * Calls `onType` before a character that no field would receive, such as the first of a handheld scanner's code. A
 * field that `onType` focuses receives it.
 */
export function useUnfocusedTyping(onType: () => void): void {
  useWindowEvent('keydown', ({ key, ctrlKey, metaKey, altKey }) => {
    if (!/^\S$/.test(key) || ctrlKey || metaKey || altKey) return;
    if (!document.activeElement?.closest(TYPING_TARGETS) && !document.querySelector('[aria-modal=true]'))
      onType();
  });
}
