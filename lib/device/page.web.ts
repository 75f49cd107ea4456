/** Has the browser ask before it closes or reloads the page. Returns the function that stops this. */
export function askBeforeUnload() {
  const hold = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener("beforeunload", hold);
  return () => window.removeEventListener("beforeunload", hold);
}

/** expo-sqlite's worker cannot recover from a failed start, so trying again takes a new page. */
export const reloadPage = () => window.location.reload();
