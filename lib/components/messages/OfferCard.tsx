import { t } from "@lingui/core/macro";
import { ScrollView, View } from "react-native";
import { useAnnounce } from "@/hooks/useAnnounce";
import { useIsCramped } from "@/hooks/useRoom";
import { explain } from "@/models/errors";
import { declineMessage, removeMessage, showMessage, type Message, type Offer } from "@/stores/toastStore";
import { AppText } from "../ui/AppText";
import { Button, IconButton } from "../ui/Button";
import { InlineError } from "../ui/InlineError";

async function choose(message: Message, run: () => unknown) {
  removeMessage(message);
  try {
    await run();
  } catch (error) {
    showMessage({ ...message, problem: t`That did not work. ${{ cause: explain(error) }}` });
  }
}

interface Props extends Offer {
  message: Message;
  /** A quieter line under the text. */
  detail?: string;
}

export function OfferCard({ message, text, detail, choices }: Props) {
  useAnnounce([text, detail].filter(Boolean).join(" "));
  const inOneRow = !useIsCramped() && choices.length === 1;
  return (
    <View role="alert" testID="offer" className={`shrink gap-2 py-2 pl-4 pr-1 ${inOneRow ? "flex-row" : ""}`}>
      <ScrollView tabIndex={0} persistentScrollbar className={inOneRow ? "flex-1" : ""} contentContainerClassName="grow justify-center">
        <InlineError text={message.problem} />
        <AppText kind="caption">{text}</AppText>
        {detail ? (
          <AppText kind="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </ScrollView>
      <View className="flex-row flex-wrap items-center gap-1">
        {choices.map(({ label, run }, index) => (
          <Button
            compact
            key={label}
            label={label}
            look={index === 0 ? "filled" : "tinted"}
            className="grow"
            onPress={() => void choose(message, run)}
          />
        ))}
        <IconButton label={t`Dismiss`} icon="close" look="bare" onPress={() => declineMessage(message)} />
      </View>
    </View>
  );
}
