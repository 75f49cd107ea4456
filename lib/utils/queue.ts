/** Returns a function that runs jobs one at a time, in the order given. A failed job does not hold up the next. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** A queue in which jobs that come one after another may run `together`. A job that runs `alone` waits for all before it, and holds up all after it. */
export function createSharedQueue() {
  let lastAlone: Promise<unknown> = Promise.resolve();
  let all = lastAlone;
  return {
    together<Result>(job: () => Promise<Result>): Promise<Result> {
      const result = lastAlone.then(job);
      all = Promise.allSettled([all, result]).then(() => undefined);
      return result;
    },
    alone<Result>(job: () => Promise<Result>): Promise<Result> {
      const result = all.then(job);
      all = lastAlone = result.catch(() => undefined);
      return result;
    },
  };
}
