import { t } from "@lingui/core/macro";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { Tappable } from "@/components/ui/Tappable";
import { Icon } from "@/components/ui/Icon";
import { Placeholder } from "@/components/ui/Placeholder";
import { AppText } from "@/components/ui/AppText";
import { useQuotes } from "@/hooks/useSummary";
import { quoteAt } from "@/models/quote";
import { formatQuoted } from "@/models/wording";

const anyPosition = () => Math.floor(Math.random() * 1e6);

export function QuoteCard() {
  const quotes = useQuotes();
  const [position, setPosition] = useState(anyPosition);
  // Drawn on leaving, so the next opening starts with its own quote and nothing shifts under the reader.
  useFocusEffect(useCallback(() => () => setPosition(anyPosition()), []));
  if (!quotes) return <Placeholder blocks={1} />;
  const quote = quoteAt(quotes, position);
  if (!quote) return null;

  return (
    <Tappable repeatable testID="quote" onPress={() => setPosition(position + 1)} className="gap-2 rounded-card bg-tint p-4">
      <AppText aria-live="polite">{formatQuoted(quote.text)}</AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText kind="label" tone="emphasis" className="shrink">
          {quote.source}
        </AppText>
        <View className="flex-row items-center">
          <AppText kind="caption" tone="muted">{t`Next quote`}</AppText>
          <Icon name="chevron-forward" tone="muted" size={18} />
        </View>
      </View>
    </Tappable>
  );
}
