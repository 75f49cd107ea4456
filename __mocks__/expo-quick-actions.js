const { listen, system } = require("../__tests__/support/phoneSystem");

module.exports = {
  // Fixed as the module loads, and never cleared.
  initial: system.launchAction,
  setItems: async (items) => void (system.homeActions = items),
  addListener: (listener) => listen(system.process.actionListeners, listener),
};
