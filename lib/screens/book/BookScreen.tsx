import { t } from "@lingui/core/macro";
import { useState } from "react";
import { PersonSwitcher } from "@/components/people/PersonSwitcher";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormPage, ScreenFrame } from "@/components/ui/ScreenFrame";
import { readPhoneLocale } from "@/device/locale";
import { useMakeFile } from "@/hooks/backup/useMakeFile";
import { useUnprintable } from "@/hooks/book/useUnprintable";
import { useVisitCount } from "@/hooks/visits/useVisitList";
import { canBePrinted, getUsualOptions } from "@/models/book/options";
import { usePersonId } from "@/stores/peopleStore";
import { ExtentCard } from "./ExtentCard";
import { OptionCards } from "./OptionCards";
import { PdfSheet } from "./PdfSheet";
import { UnprintableCard } from "./UnprintableCard";
import { useExtent } from "./useExtent";

export function BookScreen() {
  const personId = usePersonId();
  const extent = useExtent();
  const scope = { selection: extent.selection };
  const count = useVisitCount(extent.selection);
  const unprintable = useUnprintable(extent.selection);
  const [usual] = useState(() => getUsualOptions(readPhoneLocale().region));
  const [options, setOptions] = useState(usual);
  const maker = useMakeFile();
  const [making, setMaking] = useState(false);

  function make() {
    setMaking(true);
    maker.start({ kind: "book", personId, scope, options: { ...options, title: options.title.trim() || usual.title } });
  }

  const footer = (
    <Button label={t`Make the PDF`} icon="book" disabled={!count || unprintable.isPending || !canBePrinted(options)} onPress={make} />
  );
  return (
    <ScreenFrame stacked title={t`Make a book`} toolbar={<PersonSwitcher />} footer={footer}>
      <FormPage>
        <AppText tone="muted">{t`Your journal as a book to print and keep, oldest visit first, with every note and photo.`}</AppText>
        <UnprintableCard visits={unprintable.data?.visits ?? []} />
        <ExtentCard {...extent} count={count} />
        <OptionCards options={options} canPrint={unprintable.data?.canPrint} onChange={(change) => setOptions({ ...options, ...change })} />
      </FormPage>
      <PdfSheet title={t`Your book`} maker={maker} open={making} onClose={() => setMaking(false)} />
    </ScreenFrame>
  );
}
