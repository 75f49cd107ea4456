import { AndroidConfig, withStringsXml, type ConfigPlugin } from "expo/config-plugins";

/** Makes the widget's label a resource, and lets it and the description be translated by each language's `native.json`. */
export const withWidgetLabel: ConfigPlugin<string> = (config, label) =>
  withStringsXml(config, (mod) => {
    mod.modResults = AndroidConfig.Strings.setStringItem([{ $: { name: "widget_label" }, _: label }], mod.modResults);
    for (const { $ } of mod.modResults.resources.string ?? []) if ($.name.startsWith("widget_")) delete $.translatable;
    return mod;
  });
