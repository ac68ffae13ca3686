import { useEffect } from "react";

const SPACE_TARGET_SELECTOR =
  "[role=checkbox], [role=switch], [role=radio], [role=menuitem], [role=tab]";

const ARROW_OFFSETS: Record<string, number | undefined> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

/** Lists the enabled items of the radio group or open menu that has the focus. */
function listArrowTargets(target: HTMLElement): HTMLElement[] {
  const group =
    target.closest("[role=radiogroup]") ??
    target.closest("[role=dialog]")?.querySelector("[role=menu]");
  const items = group?.querySelectorAll<HTMLElement>(
    "[role=radio], [role=menuitem]",
  );
  return [...(items ?? [])].filter(item => item.ariaDisabled !== "true");
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const target = event.target as HTMLElement;
  if (event.key === " " && target.matches(SPACE_TARGET_SELECTOR)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  }

  const offset = ARROW_OFFSETS[event.key];
  if (!offset) return;
  const items = listArrowTargets(target);
  const nextItem = items.includes(target)
    ? items.at((items.indexOf(target) + offset) % items.length)
    : items[0];
  if (!nextItem) return;
  event.preventDefault();
  nextItem.focus();
  if (nextItem.role === "radio") nextItem.click();
}

/** Adds the ARIA patterns' Space and arrow keys. react-native-web handles only Enter on these roles. */
export function useWidgetKeys(): void {
  useEffect(() => {
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, []);
}
