import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { focusManager, useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { isJournalLost } from "@/backup/rescueCopy";
import { FONTS } from "@/config/palette";
import { onDamage } from "@/db/connection";
import { onForeground } from "@/device/lifecycle";
import { askToKeepStorage, reloadPage } from "@/device/page";
import { onCommit } from "@/journal/commit";
import { openJournal } from "@/journal/open";
import { today, getYear } from "@/models/calendar";
import { describeRetired } from "@/models/places/catalogueChanges";
import { refreshAfter } from "@/query/invalidation";
import { useBackupStore } from "@/stores/backupStore";
import { useCameraStore } from "@/stores/cameraStore";
import { useDraftStore } from "@/stores/draftStore";
import { loadLanguage } from "@/stores/language";
import { useChosenPeopleStore } from "@/stores/peopleStore";
import { usePlaceListStore } from "@/stores/placeListStore";
import { usePromptStore } from "@/stores/promptStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { showOffer } from "@/stores/toastStore";
import { useTroubleStore } from "@/stores/troubleStore";
import { readSummaryAhead } from "./useSummary";

void SplashScreen.preventAutoHideAsync();

onDamage(() => useTroubleStore.setState({ trouble: "damaged" }));

const STORES = [useSettingsStore, usePlaceListStore, useCameraStore, useDraftStore, useBackupStore, useChosenPeopleStore, usePromptStore];

async function openEverything() {
  // First, so that a journal that cannot be opened is explained in the right language.
  await loadLanguage();
  const [retired] = await Promise.all([openJournal(), ...STORES.map((store) => store.load())]);
  if (retired.length > 0) showOffer({ text: describeRetired(retired), choices: [] });
  if (await isJournalLost()) useTroubleStore.setState({ trouble: "lost" });
  else await readSummaryAhead(getYear(today()));
  return true;
}

/** Holds the splash screen until the fonts, journal and settings are ready, or the journal has failed to open. */
export function useStartup() {
  const [fontsLoaded, fontError] = useFonts({ [FONTS.body]: Inter_400Regular, [FONTS.strong]: Inter_600SemiBold, ...Ionicons.font });
  const { isPending, error, refetch } = useQuery({ queryKey: ["startup"], queryFn: openEverything, throwOnError: false });
  const settled = !isPending && (fontsLoaded || fontError !== null);

  useEffect(() => onCommit(refreshAfter), []);
  useEffect(() => onCommit(({ kind }) => (kind === "visits" || kind === "goals") && askToKeepStorage()), []);
  useEffect(() => onForeground(() => focusManager.onFocus()), []);
  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  return { settled, error, retry: reloadPage ?? (() => void refetch()) };
}
