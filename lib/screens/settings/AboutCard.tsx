import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Heading, AppText } from "@/components/ui/AppText";
import { appVersion } from "@/config/build";
import { CHURCH_SITE } from "@/models/places/links";

const SECTIONS = {
  "Your journal is private":
    "Visits, notes, photos and goals stay on this device. There is no account, and nothing you record is uploaded. Removing the app removes them, so keep a backup.",
  "What leaves the phone": `The daily check for place updates, the areas you view on Google’s map, and requests to ${CHURCH_SITE} if place photos are on. Each of those servers sees your internet address, and none sees your journal.`,
  Credits:
    "Place facts from Samuel Baird and GeoNames (CC BY 4.0). Some coordinates © OpenStreetMap contributors (ODbL). Map outlines from Natural Earth and the US Census Bureau. Place photos belong to The Church of Jesus Christ of Latter-day Saints. The sites’ descriptions were written by a language model from published histories, and no historian has read them. Scripture text is in the public domain.",
};

export const AboutCard = () => (
  <Card title="About">
    {Object.entries(SECTIONS).map(([heading, text]) => (
      <View key={heading}>
        <Heading kind="strong">{heading}</Heading>
        <AppText tone="muted">{text}</AppText>
      </View>
    ))}
    <AppText kind="caption" tone="muted">
      {`Temple Visit Tracker ${appVersion()} is not an official app of the Church.`}
    </AppText>
  </Card>
);
