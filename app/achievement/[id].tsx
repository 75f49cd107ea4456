export { AchievementScreen as default } from "@/screens/achievements/AchievementScreen";
