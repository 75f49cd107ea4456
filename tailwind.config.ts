import { createRequire } from "node:module";
import type { Config } from "tailwindcss";
import defaultTheme from "tailwindcss/defaultTheme";
import plugin from "tailwindcss/plugin";
import { FONTS, PALETTES } from "./lib/config/palette";

const mapValues = (record: Record<string, string>, convert: (value: string, key: string) => string) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value, key)]));

const variablesOf = (palette: Record<string, string>) =>
  Object.fromEntries(Object.entries(palette).map(([tone, colour]) => [`--tone-${tone}`, colour]));

export default {
  content: ["./app/**/*.tsx", "./lib/**/*.tsx", "./lib/screens/map/*.ts"],
  presets: [createRequire(__filename)("nativewind/preset")],
  // The variables below follow the system. "media" crashes NativeWind's web development page.
  darkMode: "class",
  theme: {
    // In pixels, so that a browser's text size scales only the text, as a phone's does.
    spacing: mapValues({ ...defaultTheme.spacing } as Record<string, string>, (size) =>
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size
    ),
    fontSize: {
      caption: ["0.9375rem", "1.3125rem"],
      body: ["1.0625rem", "1.5rem"],
      reading: ["1.125rem", "1.8125rem"],
      heading: ["1.25rem", "1.625rem"],
      figure: ["3.5rem", "4.25rem"],
      title: ["1.5rem", "1.875rem"],
    },
    extend: {
      colors: mapValues(PALETTES.light, (_, tone) => `var(--tone-${tone})`),
      fontFamily: { regular: [FONTS.body], strong: [FONTS.strong] },
      borderRadius: { card: "16px", field: "12px" },
      maxWidth: { page: "720px" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ":root": variablesOf(PALETTES.light), "@media (prefers-color-scheme: dark)": { ":root": variablesOf(PALETTES.dark) } })
    ),
  ],
} satisfies Config;
