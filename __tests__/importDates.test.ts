import { readDate } from "@/import/readDate";

const TODAY = "2027-01-06";

test.each([
  ["June 6-8, 2019", "2019-06-06"],
  ["June 6th & 7th 2019", "2019-06-06"],
  ["6–8 June 2019", "2019-06-06"],
  ["del 6 al 8 de junio de 2019", "2019-06-06"],
  ["16.-18.6.2019", "2019-06-16"],
  ["June 30 - July 2, 2019", "2019-06-30"],
  ["Jun 3 - Jul 12, 2019", "2019-06-03"],
  ["3 Jun - 12 Jul 2019", "2019-06-03"],
  ["Dec 30 to Jan 2, 2020", "2019-12-30"],
  ["2019-06-06 - 2019-06-08", "2019-06-06"],
  ["6/16/2019-6/18/2019", "2019-06-16"],
  ["6/16-6/18/2019", "2019-06-16"],
  ["Sun 3-Mar-19", "2019-03-03"],
  ["30-2 June 2019", null],
  ["Jun 28 - Jul 12", null],
  ["2018-2019", null],
  ["2-30-2019", null],
])("%p starts on %p", (written, date) => {
  const { dmy, mdy } = readDate(written, TODAY);
  expect([dmy ?? mdy, mdy ?? dmy]).toEqual([date, date]);
});

test("a range in numbers is as ambiguous as its first day", () => {
  expect(readDate("3/7/2015 to 4/8/2015", TODAY)).toEqual({ dmy: "2015-07-03", mdy: "2015-03-07" });
});
