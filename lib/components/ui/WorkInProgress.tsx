import { t } from "@lingui/core/macro";
import { formatPercent } from "@/models/wording";
import { Button } from "./Button";
import { StatRow } from "./StatRow";

export const WorkInProgress = ({ label, work }: { label: string; work: { share: number; cancel: () => void } }) => (
  <>
    <StatRow name={label} reading={formatPercent(Math.floor(work.share * 100))} bar={{ value: work.share, of: 1 }} />
    <Button label={t`Cancel`} look="tinted" onPress={work.cancel} />
  </>
);
