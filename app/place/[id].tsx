export { PlaceDetailsScreen as default } from "@/screens/placeDetails/PlaceDetailsScreen";
