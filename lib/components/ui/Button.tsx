import { useIsCramped } from "@/hooks/useRoom";
import { Icon, type IconName } from "./Icon";
import { AppText } from "./AppText";
import { Tappable, type TappableProps } from "./Tappable";

const LOOKS = {
  filled: { box: "bg-emphasis", tone: "on-emphasis" },
  tinted: { box: "bg-tint", tone: "emphasis" },
  raised: { box: "bg-card", tone: "emphasis" },
  bare: { box: "", tone: "emphasis" },
  danger: { box: "border border-danger", tone: "danger" },
  band: { box: "", tone: "on-band" },
} as const;

interface Props extends Omit<TappableProps, "children"> {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  /** Its text stops growing at 150%, so that two fit side by side in a footer. */
  compact?: boolean;
}

export function Button({ label, icon, look = "filled", compact, className = "", ...rest }: Props) {
  const { box, tone } = LOOKS[look];
  const isCramped = useIsCramped();
  return (
    <Tappable
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-[26px] px-3.5 py-2 ${box} ${className}`}
      {...rest}
    >
      {icon && !isCramped && <Icon name={icon} tone={tone} size={20} />}
      <AppText kind={compact ? "control" : "strong"} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({ label, icon, look = "tinted", className = "", ...rest }: Props & { icon: IconName }) {
  const { box, tone } = LOOKS[look];
  return (
    <Tappable aria-label={label} className={`h-12 w-12 items-center justify-center rounded-full ${box} ${className}`} {...rest}>
      <Icon name={icon} tone={tone} size={26} />
    </Tappable>
  );
}

/** For a screen's band. At large text only its icon fits. */
export function BandButton(props: Props & { icon: IconName }) {
  const Fitting = useIsCramped() ? IconButton : Button;
  return <Fitting look="raised" {...props} />;
}
