// The rules for text that users read.
const { defineConfig } = require("eslint/config");
const lingui = require("eslint-plugin-lingui");

const NOT_PROSE = [
  // An id, key, path or address: no spaces, and no capital to begin with.
  "^[^A-Z\\s]\\S*$",
  // Codes, such as US or SQLITE_FULL.
  "^(?!OK$)[A-Z\\d_ -]+$",
  // Tailwind classes.
  "^(?=.*\\b(bg|text|font|flex|items|border|rounded|gap|min|max|opacity|[pm][xytblr]?|[wh])-)[a-z\\d :\\[\\](),./%-]+$",
  // A time of day, the app's own name, and the values of GeoJSON and the catalogue.
  "^T\\d\\d:",
  "^(Temple Visits|SQLite|Feature|Point|United States|Canada|Australia)$",
];

const WITHOUT_PROSE = [
  // SQL, path data and the system's names.
  "lib/{db,drawings,config}/**",
  // Words that are read or written in files and searches, whatever the app's language.
  "lib/import/{readDate,readXml,shortNames,table/headings}.ts",
  "lib/models/{places/{catalogueSchema,placeSearch,searchWords},visits/spreadsheet}.ts",
];

const MESSAGE = "CallExpression[callee.name=/^(t|msg|plural|select|selectOrdinal)$/] *, JSXAttribute[name.name=/lassName$|^key$/] *";
const TEXT_ATTRIBUTE = "JSXAttribute[name.name=/^(aria-label|alt|label|title|hint|placeholder|message)$/]";

// A single word in lower case passes for an id above, so these catch it where it can only be prose.
const LONE_WORDS = [
  "JSXText[value=/^\\s*[a-z]+\\W*$/]",
  `${TEXT_ATTRIBUTE} > Literal[value=/^[a-z]+$/]`,
  `:not(TaggedTemplateExpression) > TemplateLiteral:not(${MESSAGE}) > TemplateElement[value.raw=/^ [a-z]+[ .]?$|^[a-z]+ $/]`,
];

module.exports = defineConfig([
  {
    files: ["{app,lib}/**/*.{ts,tsx}"],
    ignores: WITHOUT_PROSE,
    plugins: { lingui },
    rules: {
      "lingui/no-unlocalized-strings": [
        "error",
        {
          ignore: NOT_PROSE,
          ignoreNames: [{ regex: { pattern: "lassName$" } }, "testID", "key", "d", "viewBox", "transform", "preserveAspectRatio"],
          // A plain Error is for developers. What users read is a UserFacingError.
          ignoreFunctions: ["Error", "console.*", "require", "sql.*"],
        },
      ],
      "lingui/t-call-in-function": "error",
      "lingui/no-expression-in-message": "error",
      "lingui/no-single-variables-to-translate": "error",
      "no-restricted-syntax": [
        "error",
        ...LONE_WORDS.map((selector) => ({ selector, message: "Write this as a whole message, with t``." })),
      ],
    },
  },
]);
