/** Remembers each result by its arguments. */
export function memoize<Keys extends (string | number)[], Result>(compute: (...keys: Keys) => Result) {
  const results = new Map<string, Result>();
  return (...keys: Keys) => {
    const key = keys.join("\0");
    const result = results.get(key) ?? compute(...keys);
    results.set(key, result);
    return result;
  };
}
