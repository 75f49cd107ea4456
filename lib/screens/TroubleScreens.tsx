import { t } from "@lingui/core/macro";
import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { lookForDamage } from "@/backup/rescueCopy";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { explain } from "@/models/errors";
import { appQueryClient } from "@/query/client";

// How a browser refuses a file that another tab holds.
const HELD_BY_ANOTHER_TAB = /Access Handle|NoModificationAllowed/i;

export function UnopenedScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  useEffect(() => lookForDamage(), [error]);
  const cause = HELD_BY_ANOTHER_TAB.test(String(error)) ? t`It is open in another tab or window. Close that one first.` : explain(error);
  return (
    <ScreenFrame title={t`Temple Visit Tracker`}>
      <Page>
        <EmptyState
          icon="book-outline"
          title={t`Your journal could not be opened`}
          message={`${cause}\n\n${t`Nothing has been changed or deleted.`}`}
        >
          <Button label={t`Try again`} onPress={onRetry} />
        </EmptyState>
      </Page>
    </ScreenFrame>
  );
}

function goToSummary() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => lookForDamage(), [error]);

  async function tryAgain() {
    await appQueryClient.resetQueries({ predicate: ({ state }) => state.status === "error" });
    await retry();
  }

  return (
    <ScreenFrame title={t`Sorry`}>
      <Page>
        <EmptyState icon="alert-circle-outline" title={t`This screen could not be shown`} message={explain(error)}>
          <Button label={t`Try again`} onPress={() => void tryAgain()} />
          <Button label={t`Go to Summary`} look="tinted" onPress={goToSummary} />
        </EmptyState>
      </Page>
    </ScreenFrame>
  );
}
