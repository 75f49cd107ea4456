export { QuickActionScreen as default } from "@/screens/QuickActionScreen";
