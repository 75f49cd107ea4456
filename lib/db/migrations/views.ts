const IMPORTED_ROW = "iif(substr(id, 15, 1) = '5', json_array(id), '[]') AS sourceIds";

/** By format, views that hide its tables behind today's columns, for rescuing a file that is too damaged to migrate. */
export const VIEWS_AS_CURRENT: Record<number, string> = {
  1: `
    CREATE TEMP VIEW visits AS
      SELECT *, '' AS title, 0 AS starred, 0 AS minutesServed, createdAt AS editedAt, '{}' AS edits, '[]' AS sourceIds FROM main.visits;
    CREATE TEMP VIEW goals AS SELECT *, marked AS isPrimary FROM main.goals;
    CREATE TEMP VIEW achievements AS SELECT *, milestoneId AS id FROM main.achievements;
    CREATE TEMP VIEW places AS SELECT *, '[]' AS formerNames, '[]' AS otherNames FROM main.places`,
  2: `
    CREATE TEMP VIEW visits AS
      SELECT *, iif(editedAt = createdAt, '{}', json_object(editedAt, json_array('?'))) AS edits, ${IMPORTED_ROW} FROM main.visits`,
};
