import { useState, type ComponentProps } from "react";
import { Button } from "./Button";
import { ConfirmSheet, type Question } from "./ConfirmSheet";

interface Props extends Omit<ComponentProps<typeof Button>, "onPress"> {
  question: Question;
  onConfirm: () => void;
}

/** A button that asks before it acts. */
export function ConfirmButton({ question, onConfirm, ...button }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      <ConfirmSheet {...question} open={asking} onClose={() => setAsking(false)} onConfirm={onConfirm} />
    </>
  );
}
