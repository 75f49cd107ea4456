const { system } = require("../__tests__/support/phoneSystem");

module.exports = { getDocumentAsync: async () => ({ canceled: !system.pickedFile, assets: system.pickedFile && [system.pickedFile] }) };
