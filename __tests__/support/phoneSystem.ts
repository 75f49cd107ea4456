// The operating system's side of the fakes in __mocks__. It outlives the app's process.
const freshSystem = () => ({
  platform: process.env.EXPO_OS,
  appState: "active",
  build: {},
  position: null,
  fixMs: 0,
  /** What the user answers at each prompt, and what has been answered so far. */
  answers: { location: "granted", background: "granted", notifications: "granted", camera: "granted" },
  permissions: {},
  precise: true,
  locationOn: true,
  registeredTasks: new Map(),
  registrations: 0,
  insideRegions: new Set(),
  channels: new Map(),
  scheduled: new Map(),
  lastResponse: null,
  launchAction: undefined,
  quickActions: [],
  widget: null,
  widgetBroken: false,
  pickerResult: null,
  pendingPick: null,
  pickedFile: null,
  keyboardHeight: 0,
  shared: [],
  openedLinks: [],
  /** Lost when the process ends. */
  process: freshProcess(),
});

export const freshProcess = () => ({
  tasks: new Map(),
  deliveries: [],
  presentedModals: 0,
  awakeTags: new Set(),
  linkListeners: new Set(),
  tapListeners: new Set(),
  actionListeners: new Set(),
  appStateListeners: new Set(),
});

export const system = (globalThis.phoneSystem ??= freshSystem());

export const resetSystem = () => Object.assign(system, freshSystem());

export function permission(name, ask) {
  if (ask) system.permissions[name] ??= system.answers[name];
  const switchedOff = system.platform === "ios" && !system.locationOn && ["location", "background"].includes(name);
  const status = switchedOff ? "denied" : (system.permissions[name] ?? "undetermined");
  return { status, granted: status === "granted", canAskAgain: status === "undetermined", expires: "never" };
}

export function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** As TaskManager does, an event for a task that the process has not defined unregisters the task. */
export function deliver(name, data, error = null) {
  const task = system.process.tasks.get(name);
  if (task) system.process.deliveries.push(task({ data, error, executionInfo: { taskName: name } }));
  else system.registeredTasks.delete(name);
}

const metresBetween = (a, b) =>
  111_195 * Math.hypot(a.latitude - b.latitude, (a.longitude - b.longitude) * Math.cos((a.latitude * Math.PI) / 180));

/** Reports the regions crossed since the last call, or with `all`, the state of every region, as a registration does. */
export function reportRegions(all = false) {
  for (const [name, { regions = [] }] of system.registeredTasks) {
    for (const region of system.position ? regions : []) {
      const inside = metresBetween(region, system.position) <= region.radius;
      if (all || inside !== system.insideRegions.has(region.identifier)) deliver(name, { eventType: inside ? 1 : 2, region });
      system.insideRegions[inside ? "add" : "delete"](region.identifier);
    }
  }
}

export function moveTo({ lat, lon }) {
  system.position = { latitude: lat, longitude: lon };
  reportRegions();
  for (const [name, task] of system.registeredTasks) {
    if (task.regions || (task.lastReport && metresBetween(task.lastReport, system.position) < task.distanceInterval)) continue;
    task.lastReport = system.position;
    deliver(name, { locations: [{ coords: system.position, timestamp: Date.now() }] });
  }
}

export const watchedRegions = () => [...system.registeredTasks.values()].flatMap(({ regions = [] }) => regions);

export const shownNotifications = () => [...system.scheduled.values()].filter(({ dueAt }) => dueAt <= Date.now());

export function tapNotification({ identifier, content }) {
  system.scheduled.delete(identifier);
  system.lastResponse = { actionIdentifier: "default", notification: { request: { identifier, content } } };
  for (const listener of system.process.tapListeners) listener(system.lastResponse);
}
