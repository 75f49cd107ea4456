export { ComingScreen as default } from "@/screens/planning/ComingScreen";
