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
