let guard: { href: string; onBack: () => void } | null = null;

// Added as the app loads, so that it runs before the router's listener, which lets the browser's Back past any guard.
window.addEventListener("popstate", (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  if (window.location.href === guard.href) guard.onBack();
  else window.history.forward();
});

window.addEventListener("beforeunload", (event) => guard && event.preventDefault());

/** Has the browser ask before it closes or reloads the page, and turns its Back button into `onBack`. Returns the function that stops both. */
export function guardPage(onBack: () => void) {
  guard = { href: window.location.href, onBack };
  return () => void (guard = null);
}

/** expo-sqlite's worker cannot recover from a failed start, so trying again takes a new page. */
export const reloadPage = () => window.location.reload();

let asking: Promise<boolean> | undefined;

/** Unless it agrees, a browser may clear the journal when space is short. It is asked once for each visit to the page. */
export const askToKeepStorage = () => (asking ??= navigator.storage.persist());

/** Tells a screen reader which voice to use. */
export const setPageLanguage = (locale: string) => void (document.documentElement.lang = locale);
