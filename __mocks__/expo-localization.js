// A British phone, unless a test sets `globalThis.phoneLocales`.
exports.getLocales = () =>
  (globalThis.phoneLocales ?? ["en-GB"]).map((languageTag) => {
    const [languageCode, regionCode = null] = languageTag.split("-");
    return { languageTag, languageCode, regionCode };
  });
