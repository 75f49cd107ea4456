export { OnTheWayScreen as default } from "@/screens/planning/OnTheWayScreen";
