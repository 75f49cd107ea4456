export const ANNOUNCED_GOALS = [
  "ALTER TABLE goals ADD COLUMN announced INTEGER NOT NULL DEFAULT 0 CHECK (announced IN (0, 1))",
  // A goal that is met already is no news.
  `UPDATE goals SET announced = target <= (
    SELECT total(CASE goals.type
      WHEN 'visits' THEN category = 'temple' WHEN 'baptism' THEN baptism WHEN 'confirmation' THEN confirmation
      WHEN 'initiatory' THEN initiatory WHEN 'endowment' THEN endowment WHEN 'sealing' THEN sealing END)
    FROM visits WHERE category IN ('temple', 'historic', 'visitors_center') AND date BETWEEN goals.year || '' AND goals.year || '-12-31')`,
];
