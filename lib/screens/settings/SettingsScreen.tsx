import { msg, t } from "@lingui/core/macro";
import { Card } from "@/components/ui/Card";
import { PillToggle, SwitchRow } from "@/components/ui/Choices";
import { ScreenFrame, TabPage } from "@/components/ui/ScreenFrame";
import { AppText } from "@/components/ui/AppText";
import { changeSettings } from "@/hooks/mutations/changeSettings";
import { CHURCH_SITE } from "@/models/places/links";
import { useSettingsStore } from "@/stores/settingsStore";
import { AboutCard } from "./AboutCard";
import { BackupCard } from "./BackupCard";
import { FamilyCard } from "./FamilyCard";
import { LanguageCard } from "./LanguageCard";
import { RemindersCard } from "./RemindersCard";
import { SetAsideCard } from "./SetAsideCard";
import { UpdatesCard } from "./UpdatesCard";

const UNIT_NAMES = { km: msg`Kilometers`, mi: msg`Miles` };

export function SettingsScreen() {
  const units = useSettingsStore((settings) => settings.units);
  const photosOn = useSettingsStore(({ placePhotos }) => placePhotos === "on");
  return (
    <ScreenFrame title={t`Settings`}>
      <TabPage>
        <BackupCard />
        <SetAsideCard />
        <FamilyCard />
        <RemindersCard />
        <LanguageCard />
        <Card title={t`Units`}>
          <PillToggle
            label={t`Units`}
            options={["km", "mi"]}
            nameOf={(unit) => t(UNIT_NAMES[unit])}
            value={units}
            onChange={(next) => changeSettings({ units: next })}
          />
        </Card>
        <Card title={t`Photos`}>
          <SwitchRow label={t`Place photos`} on={photosOn} onChange={(on) => changeSettings({ placePhotos: on ? "on" : "off" })} />
          <AppText tone="muted">{t`Loads photos from ${CHURCH_SITE} and keeps them for offline use.`}</AppText>
        </Card>
        <UpdatesCard />
        <AboutCard />
      </TabPage>
    </ScreenFrame>
  );
}
