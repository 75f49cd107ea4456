import { blockOutside } from "../../scripts/chromium";
import { appOn } from "./app";

/** Another browser profile, on the other side of the date line. */
export async function openNewPhone(browser) {
  const context = await browser.newContext({ timezoneId: "Pacific/Kiritimati" });
  await blockOutside(context);
  const newPage = await context.newPage();
  const newPhone = appOn(newPage);
  await newPhone.open("/visits");
  return { newPhone, newPage, context };
}
