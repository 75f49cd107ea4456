// The sums behind achievements leave out "other" places. With the category as a column too, SQLite reads the index alone.
export const COUNTED_AMOUNTS = ["ordinances", "baptism", "confirmation", "initiatory", "endowment", "sealing", "minutesServed"].flatMap(
  (amount) => [
    `DROP INDEX visitsWith_${amount}`,
    `CREATE INDEX visitsWith_${amount} ON visits (personId, date, seq, ${amount}, category) WHERE ${amount} > 0 AND category <> 'other'`,
  ]
);
