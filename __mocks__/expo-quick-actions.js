const { Platform } = require("react-native");
const { listen, system } = require("../__tests__/support/phoneSystem");

function takeInitialId() {
  const id = system.launchAction?.id ?? null;
  system.launchAction = undefined;
  return id;
}

module.exports = {
  // Fixed as the module loads, and never cleared.
  initial: system.launchAction,
  takeInitialId: Platform.OS === "android" ? takeInitialId : undefined,
  setItems: async (items) => void (system.quickActions = items),
  addListener: (listener) => listen(system.process.actionListeners, listener),
};
