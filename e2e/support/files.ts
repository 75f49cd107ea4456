export const importFile = (name) => `__tests__/fixtures/import-files/${name}`;

export const textFile = (text) => ({ name: "visits.txt", mimeType: "text/plain", buffer: Buffer.from(text) });

export async function chooseFile(app, page, file, button = "Restore or import") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(button)]);
  await chooser.setFiles(file);
}

/** Taps the button, and returns the path of what it downloads. */
export async function downloadBy(app, page, button) {
  const [download] = await Promise.all([page.waitForEvent("download"), app.tap(button)]);
  return download.path();
}
