import { useHotkeys, type HotkeyItem } from '@mantine/hooks';

/** A checkbox takes no letters, so the keys work straight after one is ticked. */
const IN_USE = '[role=dialog], :is(input:not([type=checkbox]), textarea, select):focus';

/**
 * Single-key shortcuts, by the key's place, so that they work on an Arabic layout too. They rest
 * while a field or a dialog is in use.
 */
export function useKeys(actions: Record<string, (() => unknown) | undefined>): void {
  useHotkeys(
    Object.entries(actions).map(([key, act]): HotkeyItem => [
      key,
      (event) => {
        if (!act || event.repeat || document.querySelector(IN_USE)) return;
        event.preventDefault();
        act();
      },
      { usePhysicalKeys: true, preventDefault: false },
    ]),
    [],
  );
}
