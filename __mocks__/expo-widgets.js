const { system } = require("../__tests__/support/phoneSystem");

const holdsNull = (value) => value === null || value === undefined || (typeof value === "object" && Object.values(value).some(holdsNull));

module.exports = {
  createWidget: (name, layout) => ({
    updateTimeline(timeline) {
      if (system.widgetBroken) throw new Error("The app group is not available.");
      if (holdsNull(timeline)) throw new Error("A property list cannot hold null.");
      system.widget = { name, layout, timeline };
    },
  }),
};
