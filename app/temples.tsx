export { TemplesScreen as default } from "@/screens/TemplesScreen";
