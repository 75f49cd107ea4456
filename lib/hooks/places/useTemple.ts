import type { Sql } from "@/db/sql";
import { selectFirstTempleVisits, selectLatestPhoto, selectMostVisitedTemple } from "@/db/visits/counts";
import type { Person, PersonId } from "@/models/people/person";
import { keepPreviousDataOf, personalQueryOptions } from "@/query/invalidation";
import { useCurrentPerson, usePersonId } from "@/stores/peopleStore";
import { useRead } from "../useRead";
import { selectShownPlace, usePlacesById } from "./usePlaces";

async function selectTemple(sql: Sql, personId: PersonId, chosenId: string | null) {
  const id = chosenId ?? (await selectMostVisitedTemple(sql, personId));
  const place = id && (await selectShownPlace(sql, id));
  return place ? { place, photo: await selectLatestPhoto(sql, personId, place.id) } : null;
}

export const templeQuery = ({ id, templeId }: Person) => personalQueryOptions("summary/temple", selectTemple, id, templeId);

/** The person's own temple, with their latest photo of it. Null if they have none yet. */
export function useTemple() {
  const person = useCurrentPerson();
  return useRead({ ...templeQuery(person), placeholderData: keepPreviousDataOf(person.id) }).data;
}

export const useTempleId = () => useTemple()?.place.id;

/** The temples visited, each with the date of the first visit, in that order. */
export function useFirstTempleVisits() {
  const places = usePlacesById();
  const { data } = useRead(personalQueryOptions("visits/firstAtTemples", selectFirstTempleVisits, usePersonId()));
  return places && data?.flatMap(({ placeId, date }) => [places.get(placeId) ?? []].flat().map((place) => ({ place, date })));
}
