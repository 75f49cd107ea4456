import { t } from "@lingui/core/macro";
import type { UnlockedAchievement } from "@/models/achievements/status";
import { formatTitle } from "@/models/achievements/wording";
import { formatDate } from "@/models/calendar";
import { centreIn, inset, stack, type Strip } from "../layout/strips";
import type { Typesetter } from "../type/typesetter";
import { setInColumns } from "./columns";

export function setAchievements(type: Typesetter, achievements: UnlockedAchievement[]) {
  const { styles, side, line } = type.design;
  const size = 2.8 * line;
  return setInColumns(type, t`Achievements`, side ? 2 : 1, (column) =>
    achievements.map((achievement): Strip => {
      const { date, placeName } = achievement.unlock;
      const beside = inset(column, size + line / 2);
      const words = [
        ...type.set(formatTitle(achievement), styles.tableHeading, beside),
        ...type.set(`${formatDate(date)}\n${placeName}`, styles.caption, beside),
      ];
      const { height, marks } = centreIn(size, stack(words));
      return { height, gap: line / 2, marks: [{ kind: "emblem", x: column.x, y: (height - size) / 2, size, achievement }, ...marks] };
    })
  );
}
