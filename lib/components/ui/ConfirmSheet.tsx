import { useAfterSheet } from "@/hooks/useAfterSheet";
import { Button } from "./Button";
import { Sheet, type SheetControl } from "./Sheet";
import { AppText } from "./AppText";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

type Props = Question & SheetControl & { onConfirm: () => void };

export function ConfirmSheet({ message, confirmLabel, cancelLabel, onConfirm, ...sheet }: Props) {
  const { closeThen, onGone } = useAfterSheet(sheet.onClose);
  const answers = (
    <>
      <Button label={confirmLabel} look="danger" onPress={() => closeThen(onConfirm)} />
      <Button label={cancelLabel} onPress={() => closeThen()} />
    </>
  );

  return (
    <Sheet {...sheet} onGone={onGone} footer={answers}>
      <AppText>{message}</AppText>
    </Sheet>
  );
}
