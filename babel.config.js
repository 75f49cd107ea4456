module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // English is read from the code, in releases too.
    plugins: [["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }]],
  };
};
