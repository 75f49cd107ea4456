import { createSharedQueue } from "@/utils/queue";

test("reads overlap each other, and never a write, even one that fails", async () => {
  const { together, alone } = createSharedQueue();
  let log = "";
  const job = (name, turns) => async () => {
    log += ` +${name}`;
    for (let turn = 0; turn < turns; turn++) await new Promise(setImmediate);
    log += ` -${name}`;
    if (name === "W") throw new Error("full");
  };
  await Promise.allSettled([together(job("a", 3)), together(job("b", 1)), alone(job("W", 2)), together(job("c", 1))]);
  expect(log).toBe(" +a +b -b -a +W -W +c -c");
});
