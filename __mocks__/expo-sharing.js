const { system } = require("../__tests__/support/phoneSystem");

module.exports = {
  async shareAsync(uri) {
    if (!uri.startsWith("file://")) throw new Error("Only local file URLs are supported");
    system.shared.push(uri);
  },
};
