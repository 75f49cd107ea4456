export { NamesScreen as default } from "@/screens/names/NamesScreen";
