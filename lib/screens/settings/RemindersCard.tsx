import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle, SwitchRow } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import { AppText } from "@/components/ui/AppText";
import { changeSettings } from "@/hooks/mutations/changeSettings";
import { useSwitchReminders } from "@/hooks/mutations/useSwitchReminders";
import { MISSING_PERMISSION_WORDS, REMINDER_DELAYS } from "@/models/reminders/reminderSettings";
import { useSettingsStore } from "@/stores/settingsStore";

export function RemindersCard() {
  const { reminderOn, reminderDelayMin, missingPermission } = useSettingsStore();
  const switching = useSwitchReminders();
  // The system asks only once, and Android's request leaves the app, so the user hears what is coming first.
  const [explaining, setExplaining] = useState(false);

  function switchTo(on: boolean) {
    setExplaining(false);
    switching.mutate(on);
  }

  return (
    <Card title={t`Reminders`}>
      <SwitchRow
        label={t`Leave reminders`}
        on={reminderOn}
        disabled={switching.isPending}
        onChange={(on) => (on ? setExplaining(!explaining) : switchTo(false))}
      />
      <AppText tone="muted">{t`A notification to record your visit, a little after you leave a temple or site.`}</AppText>
      {explaining ? (
        <>
          <AppText>{t`Your phone will ask for location and notifications. Choose precise location, and “Always” or “Allow all the time”, so that it can notice you leaving while the app is closed. Your location stays on this phone.`}</AppText>
          <Button label={t`Turn on reminders`} onPress={() => switchTo(true)} />
        </>
      ) : (
        <>
          <InlineError text={switching.problem ?? (missingPermission ? t(MISSING_PERMISSION_WORDS[missingPermission]) : undefined)} />
          {missingPermission && <SystemSettingsButton />}
        </>
      )}
      <AppText kind="strong">{t`Remind me after`}</AppText>
      <PillToggle
        label={t`Remind me after`}
        options={REMINDER_DELAYS}
        nameOf={(minutes) => t`${minutes} minutes`}
        value={reminderDelayMin}
        onChange={(minutes) => changeSettings({ reminderDelayMin: minutes })}
      />
    </Card>
  );
}
