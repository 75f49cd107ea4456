import { createServer } from "node:http";
import { gzipSync } from "node:zlib";
import { emptyJournal, entry, everythingStored, failEveryStatement, freezeClock, outcomeOf, restart } from "./support/journal";

const OFFLINE = { succeeded: false, message: "Offline – showing saved places" };
const feedOf = (places, version = "next") => JSON.stringify({ version, places });
const withFault = (fault) => feedOf([entry("t1"), entry("t2", fault)]);

let app, url, reply, requests;
const server = createServer((request, response) => requests.push(request.headers) && reply(response));
const serve = (body, status = 200, headers = {}) => (reply = (response) => response.writeHead(status, headers).end(body));
const updates = () => jest.requireActual("@/catalogue/updates");
const check = () => updates().checkForUpdates(url);
const place = (id) => app.read((sql) => app.selectPlace(sql, id));

async function expectUnchangedBy(action) {
  const before = everythingStored();
  const outcome = await action();
  expect(everythingStored()).toEqual(before);
  return outcome;
}

beforeAll(() => new Promise((resolve) => server.listen(0, "127.0.0.1", resolve)));
afterAll(() => server.close().closeAllConnections());
beforeEach(async () => {
  url = `http://127.0.0.1:${server.address().port}/catalogue.json`;
  requests = [];
  app = await emptyJournal([entry("t1"), entry("t2"), entry("t3")]);
  await app.save({ id: "a", place: "t1" });
});
afterEach(() => jest.useRealTimers());

test("the spec's example is read, with a byte-order mark, unknown fields, and blank optional ones", async () => {
  const example = {
    ...entry("t-031"),
    status: "construction",
    phone: null,
    website: "https://example.org",
    progressNote: "Walls complete",
  };
  serve(`\uFEFF${feedOf([{ ...example, imageUrl: "", dedicationDate: " ", sizeSqFt: "", architect: "unknown" }])}\r\n`);
  expect(await check()).toEqual({
    succeeded: true,
    effect: "retiredVisited",
    message: "Places were updated: 1 added and 3 removed. Place t1 is no longer in the catalogue. Your visits to it are kept.",
  });
  const none = {
    address: null,
    region: null,
    imageUrl: null,
    dedicationDate: null,
    sizeSqFt: null,
    countryCode: null,
    announcedDate: null,
    groundbreakingDate: null,
    dedicatedBy: null,
    scheduled: null,
    form: null,
    stone: null,
    translations: null,
    setting: null,
    kind: null,
    about: null,
    scripture: null,
  };
  expect(await place("t-031")).toEqual({
    ...example,
    ...none,
    locationApproximate: false,
    retired: false,
    own: false,
    closed: false,
    formerNames: [],
    otherNames: [],
  });
  expect(await check()).toEqual({ succeeded: true, effect: "none", message: "Places are up to date." });
  expect(requests[0]["cache-control"]).toBe("no-cache");
});

test.each([
  ["refusing", () => serve(feedOf([entry("t1")]), 503)],
  ["dropping the connection", () => (reply = (response) => response.destroy())],
  [
    "dropping it midway",
    () => (reply = (response) => response.writeHead(200, { "Content-Length": 999 }).write("{", () => response.destroy())),
  ],
])("a feed that is %s is offline", async (_, arrange) => {
  arrange();
  expect(await expectUnchangedBy(check)).toEqual(OFFLINE);
});

test.each(["headers", "body"])("the 15 s limit covers stalled %s", async (part) => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "clearImmediate", "queueMicrotask"] });
  const stalled = new Promise((resolve) => (reply = (response) => (part === "body" ? response.write('{"version"', resolve) : resolve())));
  const settled = jest.fn();
  const outcome = expectUnchangedBy(check).finally(settled);
  await stalled;
  await jest.advanceTimersByTimeAsync(14_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toEqual(OFFLINE);
});

test("capitals in a category or status, and a time as a database writes it, read as the clean forms do", async () => {
  serve(feedOf([entry("t1", { category: "Temple", status: "OPERATING", updatedAt: "2025-01-10 08:00:00-0700" })]));
  await check();
  expect(await place("t1")).toMatchObject({ category: "temple", status: "operating", updatedAt: "2025-01-10T08:00:00-07:00" });
});

test("a form, stone, setting or event of a later release does not refuse the feed", async () => {
  const labels = { form: "ziggurat", stone: "basalt", setting: "moon" };
  serve(feedOf([entry("t1", { ...labels, scheduled: { event: "cornerstone", date: "2030-01-01" } })]));
  await check();
  expect(await place("t1")).toMatchObject({ ...labels, scheduled: null });
});

test("a temple's milestones are stored, and a moved date counts as a change", async () => {
  const facts = { countryCode: "US", announcedDate: "2021-10-03", groundbreakingDate: "2023-10-28", dedicatedBy: "Henry B. Eyring" };
  const setFor = (date) => serve(feedOf([entry("t1", { ...facts, scheduled: { event: "open_house", date } })]));
  setFor("2027-04-05");
  await check();
  expect((await check()).message).toBe("Places are up to date.");
  setFor("2027-05-05");
  expect((await check()).message).toBe("Places were updated: 1 changed.");
  expect(await place("t1")).toMatchObject({ ...facts, scheduled: { event: "open_house", date: "2027-05-05" } });
});

test.each([
  ["A web page came instead", "\n<!DOCTYPE html><title>Hotel Wi-Fi</title>"],
  ["not UTF-8", Buffer.from(withFault({ city: "São Paulo" }), "latin1")],
  ['must be an object with "version" and "places"', "[]"],
  ["has no places", feedOf([])],
  ["Place 2 (t1) repeats the id", withFault({ id: "t1" })],
  ['Place 2 (t2): "lat" must be a number from -90 to 90, but is 91', withFault({ lat: 91 })],
  ['Place 2 (t2): "dedicationDate" must be a real date', withFault({ dedicationDate: "2021-02-29" })],
  ['Place 2 (t2): "scheduled" must hold an "event"', withFault({ scheduled: { event: "dedication", date: "soon" } })],
  ['Place 2 (t2): "updatedAt" must be a real time', withFault({ updatedAt: "2025-13-01T00:00:00Z" })],
  ['Place 2 (t2): "lon" is missing', withFault({ lon: undefined })],
  ["more than 20,000 places", feedOf(Array(20_001).fill({}))],
])("an unusable reply changes nothing and says: %s", async (cause, body) => {
  serve(body);
  expect(await expectUnchangedBy(check)).toEqual({ succeeded: false, message: expect.stringContaining(cause) });
});

test.each([0, 1, 30, -9, -1])("a feed that is cut off at %p says so, without the parser's words", async (end) => {
  serve(feedOf([entry("t1")]).slice(0, end));
  expect((await expectUnchangedBy(check)).message).toBe("Places were not updated. The catalogue is cut off or damaged.");
});

test("more than 10 MB is refused, whether declared or only found on unpacking", async () => {
  reply = (response) => response.writeHead(200, { "Content-Length": 10_000_001 }).write("{");
  expect((await expectUnchangedBy(check)).message).toMatch("larger than 10 MB");
  serve(gzipSync(feedOf([entry("t1")]) + " ".repeat(10_000_000)), 200, { "Content-Encoding": "gzip" });
  expect((await expectUnchangedBy(check)).message).toMatch("larger than 10 MB");
});

test("plain HTTP beyond loopback is refused without a request", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("must not be called"));
  expect((await updates().checkForUpdates("http://feed.example/catalogue.json")).message).toMatch("does not use HTTPS");
  expect(fetch).not.toHaveBeenCalled();
  fetch.mockRestore();
});

test("launches check once a day, whether or not the check succeeds", async () => {
  async function requestsAfterLaunch(hoursOn) {
    freezeClock(Date.now() + hoursOn * 3_600_000);
    restart();
    await updates().checkIfDue(url);
    return requests.length;
  }
  serve("", 503);
  expect([await requestsAfterLaunch(0), await requestsAfterLaunch(23)]).toEqual([1, 1]);
  serve(feedOf([entry("t1")]));
  expect([await requestsAfterLaunch(2), await requestsAfterLaunch(23), await requestsAfterLaunch(-1000)]).toEqual([2, 2, 3]);
});

test("an update says what changed, even under the same version", async () => {
  serve(feedOf([entry("t1", { name: "Renamed" }), entry("t2", { updatedAt: "2026-01-01T00:00:00Z" })], "test"));
  expect((await check()).message).toBe("Places were updated: 1 changed and 1 removed.");
});

test("a dropped place is flagged, still takes a save, and comes back renamed with its history", async () => {
  serve(feedOf([entry("t3")]));
  await check();
  expect([(await place("t1")).retired, (await place("t2")).retired, (await place("t3")).retired]).toEqual([true, true, false]);
  await app.save({ id: "b", place: "t2" });
  await app.deleteVisit("b");
  await app.deleteVisit("a");
  expect((await app.achievements())[0].unlock.placeName).toBe("Place t1");
  await app.save({ id: "a", place: "t1" });

  serve(feedOf([entry("t1", { name: "Renamed'); --" })]));
  await check();
  expect(await place("t1")).toMatchObject({ retired: false, name: "Renamed'); --" });
  expect((await app.achievements())[0].unlock).toMatchObject({ visitId: "a", placeName: "Renamed'); --" });
});

test("a failure at any statement of the write leaves the old catalogue, version and achievements", async () => {
  expect(await failEveryStatement(() => app.publish([entry("t1", { category: "historic" }), entry("t9")], "next"))).toBeGreaterThanOrEqual(
    7
  );
  expect((await outcomeOf(app)).unlocked["visits-1"].visit).toBeNull();
});
