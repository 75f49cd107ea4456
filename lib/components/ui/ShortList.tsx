import { t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { formatCount } from "@/models/wording";
import { Button } from "./Button";

const STEP = 20;

/** A list within a page. It draws its first items, and more on request. */
export function ShortList<Item>({ items, render }: { items: Item[]; render: (item: Item, index: number) => ReactNode }) {
  const [count, setCount] = useState(STEP);
  return (
    <>
      {items.slice(0, count).map(render)}
      {items.length > count && (
        <Button
          label={t`Show more (${{ left: formatCount(items.length - count) }} left)`}
          look="tinted"
          onPress={() => setCount(count * 3)}
        />
      )}
    </>
  );
}
