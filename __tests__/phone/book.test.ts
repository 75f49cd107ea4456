import { storage } from "expo-file-system";
import { readPdf } from "../support/pdf";
import { launch, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { MANTI } from "../support/places";

withFreshPhone();

test("with Expo's own TextDecoder, a page is made and shared, and is erased once its visit is edited", async () => {
  expect(() => new TextDecoder("utf-16be")).toThrow();
  const app = await launch();
  await app.act(() => app.save({ id: "a", place: MANTI.id, notes: "Ça va 🙏" }));
  await app.act(() => jest.requireActual("expo-router").router.navigate("/read?visit=a"));
  await app.press(/Share this page/);
  await app.press(/Share$/);
  const listPdfs = () => [...storage.files.keys()].filter((uri) => uri.endsWith(".pdf"));
  expect(system.shared).toHaveLength(1);
  expect(readPdf(storage.files.get(listPdfs()[0])).text).toMatch(/Manti Utah Temple Ça va\s+🙏/);

  await app.act(() => app.save({ id: "a", place: MANTI.id, notes: "" }));
  expect(listPdfs()).toEqual([]);
});
