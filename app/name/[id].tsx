export { NameScreen as default } from "@/screens/names/NameScreen";
