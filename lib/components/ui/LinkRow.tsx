import { useIsCramped } from "@/hooks/useRoom";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

/** A line in a card that leads somewhere. */
export const LinkRow = ({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }) => (
  <Tappable onPress={onPress} className="min-h-12 flex-row items-center gap-3">
    {!useIsCramped() && <Icon name={icon} size={24} />}
    <AppText kind="strong" tone="emphasis" className="flex-1">
      {label}
    </AppText>
    <Icon name="chevron-forward" tone="edge" />
  </Tappable>
);
