/** Pairs what comes in with what is stored, by one key after another. Each stored one answers for one at most. */
export function startPairing<Incoming, Stored>(incoming: Incoming[], stored: Stored[]) {
  const pairs = new Map<Incoming, Stored>();
  const unclaimed = new Set(stored);

  function pairBy(
    keyOfIncoming: (one: Incoming) => string,
    keyOfStored: (one: Stored) => string,
    fits: (one: Incoming, other: Stored) => boolean = () => true
  ) {
    const byKey = new Map<string, Stored[]>();
    for (const one of unclaimed) {
      const key = keyOfStored(one);
      if (!byKey.get(key)?.push(one)) byKey.set(key, [one]);
    }
    if (byKey.size === 0) return;
    for (const one of incoming) {
      if (pairs.has(one)) continue;
      const partner = byKey.get(keyOfIncoming(one))?.find((other) => unclaimed.has(other) && fits(one, other));
      if (partner && unclaimed.delete(partner)) pairs.set(one, partner);
    }
  }

  return { pairs, pairBy };
}
