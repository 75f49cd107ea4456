import { runInNewContext } from "node:vm";
import { Platform } from "react-native";
import { launch, settle, startHeadless, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { bundledPlaces, LOGAN, MANTI, placeNamed } from "../support/places";

withFreshPhone();

const flatten = (node) => (node?.props ? [node, ...[node.children ?? node.props.children].flat().flatMap(flatten)] : []);

/** Runs the layout as the widget's process does: from its text, with nothing in scope but JSX and the names of @expo/ui. */
function drawOnIos(props) {
  const jsx = (type, nodeProps) => ({ type, props: nodeProps });
  const views = ["VStack", "Text", "ProgressView", "Spacer"].map((name) => [name, name]);
  const modifiers = "containerBackground font foregroundStyle frame lineLimit minimumScaleFactor tint"
    .split(" ")
    .map((name) => [name, () => name]);
  const scope = { _jsx: jsx, _jsxs: jsx, _jsxDEV: jsx, _jsxFileName: "", ...Object.fromEntries([...views, ...modifiers]) };
  const nodes = flatten(runInNewContext(`(${system.widget.layout})`, scope)(props, { colorScheme: "light" }));
  const bar = nodes.find(({ type }) => type === "ProgressView");
  return { lines: nodes.filter(({ type }) => type === "Text").map((node) => node.props.children), percent: bar && bar.props.value * 100 };
}

function widgetNow() {
  if (Platform.OS === "ios") return drawOnIos(system.widget.timeline.findLast(({ date }) => date <= Date.now()).props);
  const nodes = flatten(system.widget.light);
  expect(nodes[0].props.clickAction).toBe("OPEN_APP");
  return { lines: nodes.flatMap(({ props }) => props.text ?? []), percent: nodes.find(({ props }) => props.weight)?.props.weight };
}

async function setGoal(app, target) {
  await app.press("Set a goal");
  await app.press(/Add a goal/);
  await app.type("Target", target);
  await app.press("Save goal");
}

test("check 7: the widget matches the goal's bar, and names the last temple by date", async () => {
  const app = await launch();
  expect(widgetNow()).toEqual({ lines: ["Set a goal"] });
  await setGoal(app, "12");
  await app.act(async () => {
    await app.save({ id: "a", place: MANTI.id, date: "2027-01-05" });
    await app.save({ id: "b", place: LOGAN.id, date: "2027-01-02" });
    await app.save({ id: "c", place: LOGAN.id, date: "2027-01-03" });
    await app.save({ id: "d", place: placeNamed("Sacred Grove").id, date: "2027-01-06" });
  });
  expect(app.shows("3/12 (25%)")).toBe(true);
  expect(widgetNow()).toEqual({ lines: ["Temple visits in 2027", "3 / 12", "Manti Utah Temple", "5 January 2027"], percent: 25 });

  await app.act(() => app.deleteVisit("a"));
  await app.act(() => app.publish(bundledPlaces.map((place) => (place === LOGAN ? { ...place, name: "Renamed Temple" } : place))));
  expect(widgetNow().lines).toEqual(["Temple visits in 2027", "2 / 12", "Renamed Temple", "3 January 2027"]);
});

test("with the app closed, January shows the new year's goal or none, never the old one", async () => {
  const journal = await startHeadless();
  await journal.openJournal();
  await journal.setGoal({ year: 2027, type: "visits", target: 12 });
  await journal.setGoal({ year: 2028, type: "sealing", target: 30 });
  await journal.save({ id: "a", place: MANTI.id, date: "2027-01-05" });
  await settle();

  async function readingAt(...moment) {
    jest.setSystemTime(new Date(...moment));
    await startHeadless();
    await system.process.widgetTask?.({ widgetAction: "WIDGET_UPDATE", widgetName: system.widget.name, widgetId: 1 });
    return widgetNow().lines.slice(0, 2);
  }
  expect(await readingAt(2027, 11, 31, 23, 59)).toEqual(["Temple visits in 2027", "1 / 12"]);
  expect(await readingAt(2028, 0, 1, 0, 1)).toEqual(["Sealings in 2028", "0 / 30"]);
  expect(await readingAt(2029, 0, 1, 0, 1)).toEqual(["Set a goal", "Manti Utah Temple"]);
});

test("a widget with no data at all reads “Set a goal”", async () => {
  const journal = await startHeadless();
  if (Platform.OS === "ios") {
    await journal.openJournal();
    await settle();
    expect(drawOnIos({})).toEqual({ lines: ["Set a goal"] });
  } else {
    await system.process.widgetTask({ widgetAction: "WIDGET_ADDED", widgetName: "GoalProgress", widgetId: 1 });
    expect(widgetNow()).toEqual({ lines: ["Set a goal"] });
  }
});

test("a failing widget does not fail a save", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const journal = await startHeadless();
  await journal.openJournal();
  await settle();
  system.widgetBroken = true;
  expect(await journal.save({ id: "a", place: MANTI.id })).toEqual(["visits-1"]);
  await settle();
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

test("with the app closed, the widget is in the phone's language", async () => {
  globalThis.phoneLocales = ["es-PE"];
  const journal = await startHeadless();
  await journal.openJournal();
  await journal.setGoal({ year: 2027, type: "visits", target: 12 });
  await journal.save({ place: MANTI.id, date: "2027-01-05" });
  await settle();
  await startHeadless();
  await system.process.widgetTask?.({ widgetName: "GoalProgress", widgetId: 1, widgetAction: "WIDGET_UPDATE" });
  await settle();
  expect(widgetNow().lines).toEqual(["Visitas al templo en 2027", "1 / 12", "Templo de Manti, Utah", "5 de enero de 2027"]);
});
