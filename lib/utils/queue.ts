/** Returns a function that runs jobs one at a time, in the order given. A failed job does not hold up the next. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}
