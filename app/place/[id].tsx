export { PlaceDetailsScreen as default } from "@/screens/PlaceDetailsScreen";
