import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { readPhoneLocale } from "@/device/locale";
import { useMakeFile } from "@/hooks/backup/useMakeFile";
import { bookRoute } from "@/hooks/routes";
import { getUsualOptions } from "@/models/book/options";
import type { Period } from "@/models/calendar";
import { usePersonId } from "@/stores/peopleStore";
import { PdfSheet } from "./PdfSheet";

/** Under a visit's page. With a `period`, the book starts on what the Visits tab selects. */
export function PrintButtons({ visitId, period }: { visitId: string; period?: Period }) {
  const personId = usePersonId();
  const maker = useMakeFile();
  const [sharing, setSharing] = useState(false);

  function share() {
    setSharing(true);
    maker.start({ kind: "page", personId, scope: { visitId }, options: getUsualOptions(readPhoneLocale().region) });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label={t`Share this page`} icon="share-outline" look="bare" className="grow" onPress={share} />
      <Button
        label={t`Make a book`}
        icon="book-outline"
        look="bare"
        className="grow"
        onPress={() => router.navigate(bookRoute({ period }))}
      />
      <PdfSheet title={t`Share this page`} maker={maker} open={sharing} onClose={() => setSharing(false)} />
    </View>
  );
}
