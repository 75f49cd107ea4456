// Fails on a missing or stale translation, or one whose placeholders are not those of its English. It changes no file.
import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";
import { listTranslationFaults } from "./translationFaults";

async function checkMessages(wanted: string[]) {
  const config = getConfig();
  const unknown = wanted.find((language) => !config.locales.includes(language));
  if (unknown) throw new Error(`"${unknown}" is not one of ${config.locales.join(", ")}.`);
  const [catalog] = await getCatalogs(config);
  const inCode = await catalog?.collect();
  if (!catalog || !inCode) throw new Error("The messages could not be read from the code.");
  for (const language of wanted.length > 0 ? wanted : config.locales) {
    const faults = listTranslationFaults(inCode, (await catalog.read(language)) ?? {});
    for (const fault of faults) console.error(`${language}: ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
    else console.log(`${language}: all ${Object.keys(inCode).length} messages are translated.`);
  }
  if (process.exitCode) console.error("Run `pnpm messages:extract`, then edit lib/locales/*/messages.po. See docs/languages.md.");
}

checkMessages(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
