export { LookBackScreen as default } from "@/screens/book/LookBackScreen";
