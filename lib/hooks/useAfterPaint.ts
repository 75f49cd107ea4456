import { useEffect, useState } from "react";

/** Follows the value one frame later. React's deferred value would wait out a closing sheet, whose every frame interrupts it. */
export function useAfterPaint<Value>(value: Value, initial: Value = value) {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
