// expo-linking would replace the app's own page.
export async function openLink(url: string) {
  const opened = window.open("", "_blank");
  if (!opened) throw new Error("The browser blocked the new tab.");
  opened.opener = null;
  opened.location.href = url;
}

export const openSystemSettings = null;
