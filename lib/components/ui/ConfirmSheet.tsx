import { useRef } from "react";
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
  const confirmed = useRef(false);

  function answer(yes: boolean) {
    confirmed.current = yes;
    sheet.onClose();
  }

  // Acts only once the sheet is gone: iOS can freeze when a screen is removed under a modal.
  function finish() {
    if (confirmed.current) onConfirm();
    confirmed.current = false;
  }

  const answers = (
    <>
      <Button label={confirmLabel} look="danger" onPress={() => answer(true)} />
      <Button label={cancelLabel} onPress={() => answer(false)} />
    </>
  );

  return (
    <Sheet {...sheet} onGone={finish} footer={answers}>
      <AppText>{message}</AppText>
    </Sheet>
  );
}
