const { system } = require("../__tests__/support/phoneSystem");

module.exports = {
  defineTask: (name, task) => void system.process.tasks.set(name, task),
  isTaskRegisteredAsync: async (name) => system.registeredTasks.has(name),
  async unregisterTaskAsync(name) {
    if (!system.registeredTasks.delete(name)) throw new Error(`Task '${name}' not found.`);
  },
};
