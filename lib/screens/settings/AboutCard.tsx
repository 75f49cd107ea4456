import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText, Heading } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { appVersion } from "@/config/build";
import { CHURCH_SITE } from "@/models/places/links";

const listSections = () => [
  {
    heading: t`Your journal is private`,
    text: t`Visits, notes, photos and goals stay on this device. There is no account, and nothing you record is uploaded. Removing the app removes them, so keep a backup.`,
  },
  {
    heading: t`What leaves the phone`,
    text: t`The daily check for place updates, the areas you view on Google’s map, and requests to ${CHURCH_SITE} if place photos are on. Each of those servers sees your internet address, and none sees your journal.`,
  },
  {
    heading: t`Translations`,
    text: t`The Spanish, Portuguese and French translations were made by a language model, and no native speaker has read them. Some names may differ from the Church’s own.`,
  },
  {
    heading: t`Credits`,
    text: [
      t`Place facts from Samuel Baird and GeoNames (CC BY 4.0). Some coordinates © OpenStreetMap contributors (ODbL). Map outlines from Natural Earth and the US Census Bureau. Names of countries from Unicode CLDR. Place photos belong to The Church of Jesus Christ of Latter-day Saints. The sites’ descriptions were written by a language model from published histories, and no historian has read them.`,
      t({
        message: "Scripture text is in the public domain.",
        comment: "Name the edition that this language quotes, with any credit that its licence requires.",
      }),
    ].join(" "),
  },
];

export const AboutCard = () => (
  <Card title={t`About`}>
    {listSections().map(({ heading, text }, index) => (
      <View key={index}>
        <Heading kind="strong">{heading}</Heading>
        <AppText tone="muted">{text}</AppText>
      </View>
    ))}
    <AppText kind="caption" tone="muted">
      {t`Temple Visit Tracker ${{ version: appVersion() ?? "" }} is not an official app of the Church.`}
    </AppText>
  </Card>
);
