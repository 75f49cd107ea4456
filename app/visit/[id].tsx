export { EditVisitScreen as default } from "@/screens/visitForm/EditVisitScreen";
