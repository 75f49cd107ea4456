import { t } from "@lingui/core/macro";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { LANGUAGE_NAMES } from "@/config/languages";
import { changeSettings } from "@/hooks/mutations/changeSettings";
import { LANGUAGE_CHOICES } from "@/models/locale";
import { useSettingsStore } from "@/stores/settingsStore";

export function LanguageCard() {
  const language = useSettingsStore((settings) => settings.language);
  return (
    <Card title={t`Language`}>
      <PillToggle
        label={t`Language`}
        options={LANGUAGE_CHOICES}
        nameOf={(choice) => (choice === "phone" ? t`Same as this phone` : LANGUAGE_NAMES[choice])}
        value={language}
        onChange={(next) => changeSettings({ language: next })}
      />
    </Card>
  );
}
