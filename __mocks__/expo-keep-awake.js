const { system } = require("../__tests__/support/phoneSystem");

module.exports = {
  activateKeepAwakeAsync: async (tag) => void system.process.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void system.process.awakeTags.delete(tag),
};
