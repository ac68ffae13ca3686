/** Makes the browser ask before it closes the page, until the returned function is called. */
export function preventInterruption(): () => void {
  const blockUnload = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", blockUnload);
  return () => window.removeEventListener("beforeunload", blockUnload);
}
