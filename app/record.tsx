export { RecordVisitScreen as default } from "@/screens/visitForm/RecordVisitScreen";
