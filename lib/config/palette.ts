const light = {
  ground: "#F1F5FB",
  card: "#FFFFFF",
  band: "#7FADE1",
  "on-band": "#0E2248",
  ink: "#14213D",
  muted: "#4A5873",
  line: "#D8E1EE",
  edge: "#74839E",
  tint: "#E3EDFA",
  emphasis: "#15336E",
  "on-emphasis": "#FFFFFF",
  gold: "#E3B247",
  "gold-deep": "#B5811A",
  "gold-ink": "#6B4A05",
  "gold-tint": "#FFFBF0",
  "gold-light": "#FBEBB5",
  enamel: "#142D63",
  danger: "#A8231B",
  scrim: "#0E2248",
  sky: "#CFE3F8",
  cloud: "#FFFFFF",
  hill: "#A9C6DD",
  lawn: "#8DB89A",
  tree: "#4F8568",
  stone: "#FFFFFF",
  timber: "#A9744F",
  roof: "#5D6F8F",
  pane: "#7FADE1",
  brick: "#AE6A55",
  haze: "#DFE5ED",
  heath: "#A2B3A6",
  granite: "#8F99A8",
};

export type Tone = keyof typeof light;

const dark: Record<Tone, string> = {
  ground: "#0D1524",
  card: "#182338",
  band: "#1F3A61",
  "on-band": "#F1F5FB",
  ink: "#EEF3FB",
  muted: "#AEBCD3",
  line: "#2E3E5B",
  edge: "#7F8FAB",
  tint: "#233452",
  emphasis: "#9CC3F0",
  "on-emphasis": "#0E2248",
  gold: "#E6B952",
  "gold-deep": "#B5861F",
  "gold-ink": "#F2D48A",
  "gold-tint": "#1C2B49",
  "gold-light": "#FBEBB5",
  enamel: "#10234D",
  danger: "#FFB4AB",
  scrim: "#000000",
  sky: "#1C3155",
  cloud: "#33496F",
  hill: "#2A446B",
  lawn: "#2B4D4A",
  tree: "#1D3B39",
  stone: "#DCE6F5",
  timber: "#8A6045",
  roof: "#55678A",
  pane: "#6F9BD1",
  brick: "#8A5344",
  haze: "#222E44",
  heath: "#2E403F",
  granite: "#8792A5",
};

export const PALETTES = { light, dark };

/** The same in both modes: every pin has a white edge or body. */
export const PIN_COLOURS = { temple: "#1D4FA8", historic: "#9A4A1B", visitors_center: "#1B7359" };

export const FONTS = { body: "Inter_400Regular", strong: "Inter_600SemiBold" };

export const CARD_SHADOW = { boxShadow: "0 1px 4px rgba(14, 34, 72, 0.1)" };
/** Marks the row whose page is open beside it. */
export const CHOSEN_RING = { boxShadow: `0 0 0 3px ${dark.pane}` };
export const FLOATING_SHADOW = { boxShadow: "0 4px 16px rgba(14, 34, 72, 0.3)" };
