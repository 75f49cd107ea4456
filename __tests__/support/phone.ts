import { eraseDevice, restart } from "./journal";
import { freshProcess, listen, moveTo, reportRegions, resetSystem, system } from "./phoneSystem";

const nextTurn = jest.requireActual("node:timers/promises").setImmediate;

/** The running app's Testing Library, or null while it has no screen. */
let ui = null;

/** Lets the app finish what it is doing, while a little time passes. */
export async function settle(milliseconds = 600) {
  for (let step = 0; step < 6; step++) {
    const pass = async () => {
      await Promise.all(system.process.deliveries.splice(0));
      await jest.advanceTimersByTimeAsync(milliseconds / 6);
      await nextTurn();
    };
    await (ui ? ui.act(pass) : pass());
  }
}

export async function killApp() {
  await ui?.cleanupAsync();
  ui = null;
  // Clearing the timers also rewinds the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  system.process = freshProcess();
}

/** Starts the app's code with no screen, as the system does for a region event or a widget. Returns the journal's functions. */
export async function startHeadless() {
  await killApp();
  const journal = restart();
  const { AppRegistry, AppState, Linking, NativeModules } = jest.requireActual("react-native");
  AppState.currentState = system.appState;
  AppState.addEventListener = (_, listener) => listen(system.process.appStateListeners, listener);
  Linking.openURL = async (url) => void system.openedLinks.push(url);
  Linking.openSettings = async () => void system.openedLinks.push("settings");
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((_, provider) => (system.process.widgetTask = provider()));
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => (system.widgetBroken ? Promise.reject(new Error("No launcher")) : [{ widgetName, widgetId: 1 }]),
    drawWidgetById: (trees, name) => (system.widget = { name, ...trees }),
  };
  jest.requireActual("../../background");
  reportRegions(true);
  await settle();
  return journal;
}

/** Starts the app with its screens, through the real routes. */
export async function launch(initialUrl = "/") {
  const journal = await startHeadless();
  // Loading the library sets the fake clock to the real time.
  const now = Date.now();
  const library = jest.requireActual("expo-router/testing-library");
  jest.setSystemTime(now);
  ui = library;
  const app = {
    ...journal,

    async mount(url = "/") {
      // A path is given straight to the router. A whole link comes through the system.
      jest.requireActual("react-native").Linking.getInitialURL = async () => url;
      Object.assign(jest.requireMock("expo-linking"), {
        getLinkingURL: () => url,
        addEventListener: (_, listener) => listen(system.process.linkListeners, listener),
      });
      app.router = library.renderRouter("./app", { initialUrl: url.startsWith("/") ? url : null });
      app.screen = library.screen;
      await settle();
    },
    async act(action) {
      await library.act(async () => void (await action()));
      await settle();
    },
    async fire(element, event, ...data) {
      library.fireEvent(element, event, ...data);
      await settle();
    },
    /** A finger's tap, after which no time passes. */
    tapAt: (element, spot) => library.fireEvent.press(element, { nativeEvent: spot }),
    /** A screen reader's press. VoiceOver touches a control that has no handler for it; TalkBack names no spot. */
    activate(element) {
      if (system.platform === "android") app.tapAt(element, {});
      else if (element.props.onAccessibilityTap) library.fireEvent(element, "accessibilityTap");
      else app.tapAt(element, { pageX: 100, pageY: 100 });
    },
    press: (name, role = "button") => app.fire(library.screen.getByRole(role, { name }), "press"),
    type: (label, text) => app.fire(library.screen.getByLabelText(label), "changeText", text),
    tab: (name) => app.fire(library.screen.getByTestId(`tab-${name}`), "press"),
    shows: (text) => library.screen.queryAllByText(text).length > 0,
    foreground: () => app.act(() => [...system.process.appStateListeners].forEach((listener) => listener("active"))),
  };
  await app.mount(initialUrl);
  return app;
}

export async function travelTo(point) {
  moveTo(point);
  await settle();
}

export const waitMinutes = (minutes) => jest.setSystemTime(Date.now() + minutes * 60_000);

/** Gives each test a phone with nothing on it, on the morning of 6 January 2027. */
export function withFreshPhone() {
  beforeEach(async () => {
    await eraseDevice();
    resetSystem();
    delete globalThis.phoneLocales;
    jest.useFakeTimers({ now: new Date(2027, 0, 6, 10) });
  });
  // The timers stay fake: Node's real clearImmediate, given a fake handle by a closing screen, stalls every later immediate.
  afterEach(killApp);
}
