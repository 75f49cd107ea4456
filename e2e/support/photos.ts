/** Answers "Choose photo" with a file, or with a drawn picture of that width. */
export async function choosePhoto(page, fileOrWidth, button = "Choose photo") {
  const draw = (width) => {
    const canvas = Object.assign(document.createElement("canvas"), { width, height: width / 2 });
    canvas.getContext("2d").fillRect(0, 0, width / 2, width / 4);
    return canvas.toDataURL().split(",")[1];
  };
  const file =
    typeof fileOrWidth === "number"
      ? { name: "photo.png", mimeType: "image/png", buffer: Buffer.from(await page.evaluate(draw, fileOrWidth), "base64") }
      : fileOrWidth;
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), page.getByRole("button", { name: button }).click()]);
  await chooser.setFiles(file);
}

export const storedPhotos = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("temple-visit-tracker"));
    return resultOf(database.transaction("photos").objectStore("photos").getAllKeys());
  });
