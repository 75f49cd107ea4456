// Compiles a .po file as Lingui's Metro transformer does. That one is asynchronous, which Jest's `require` cannot wait for.
const { createCompiledCatalog } = require("@lingui/cli/api");
const { formatter } = require("@lingui/format-po");
const { basename, dirname } = require("node:path");

exports.process = (source, filename) => {
  const entries = Object.entries(formatter().parse(source)).map(([id, { translation, message }]) => [id, translation || message]);
  return { code: createCompiledCatalog(basename(dirname(filename)), Object.fromEntries(entries), { namespace: "cjs" }).source };
};
