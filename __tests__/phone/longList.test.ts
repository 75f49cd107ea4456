import { launch, withFreshPhone } from "../support/phone";

withFreshPhone();

test("a row's size, reported after a search has removed that row, is ignored", async () => {
  const app = await launch("/places");
  let cell = app.screen.getAllByTestId("place-row")[3];
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await app.type("Search places", "manti utah temple");
  await app.act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 98 } } }));
  expect(app.screen.getByTestId("place-row")).toHaveTextContent(/^Manti Utah Temple/);
});

test("the rows out of sight follow a search too", async () => {
  const app = await launch("/places");
  await app.type("Search places", "utah");
  const rows = app.screen.getAllByTestId("place-row");
  expect(rows.length).toBeGreaterThan(7);
  for (const row of rows) expect(row).toHaveTextContent(/Utah/);
});
