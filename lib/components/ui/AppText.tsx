import { Text, type TextProps } from "react-native";

const KINDS = {
  // The browser has no maxFontSizeMultiplier, so the same limit is repeated in CSS.
  figure: "font-strong text-figure web:text-[length:56px] web:leading-tight",
  title: "font-strong text-title web:text-[length:min(1.5rem,30px)] web:leading-tight",
  compact: "font-strong text-heading web:text-[length:min(1.25rem,28px)] web:leading-tight",
  heading: "font-strong text-heading web:text-[length:min(1.25rem,36px)] web:leading-tight",
  control: "font-strong text-body web:text-[length:min(1.0625rem,25.5px)] web:leading-tight",
  legend: "font-regular text-caption web:text-[length:min(0.9375rem,21px)] web:leading-tight",
  chart: "font-regular text-[length:13px] leading-[18px]",
  strong: "font-strong text-body",
  reading: "font-regular text-reading",
  body: "font-regular text-body",
  caption: "font-regular text-caption",
  label: "font-strong text-caption",
};

const LARGEST_SCALE: Partial<Record<keyof typeof KINDS, number>> = {
  figure: 1,
  chart: 1,
  title: 1.25,
  compact: 1.4,
  heading: 1.8,
  control: 1.5,
  legend: 1.4,
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  emphasis: "text-emphasis",
  danger: "text-danger",
  "gold-ink": "text-gold-ink",
  "on-band": "text-on-band",
  "on-emphasis": "text-on-emphasis",
};

type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: TextTone;
}

export function AppText({ kind = "body", tone = "ink", className = "", ...rest }: Props) {
  return <Text maxFontSizeMultiplier={LARGEST_SCALE[kind]} className={`${KINDS[kind]} ${TONES[tone]} ${className}`} {...rest} />;
}

export const Heading = (props: Props) => <AppText role="heading" aria-level={props.kind === "title" ? 1 : 2} kind="heading" {...props} />;
