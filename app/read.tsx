export { ReadScreen as default } from "@/screens/visits/ReadScreen";
