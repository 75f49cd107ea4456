/** The map would otherwise open on the person's temple. */
export const openMapAt = (page, where) =>
  page.addInitScript((camera) => localStorage.setItem("map", JSON.stringify({ state: { camera }, version: 0 })), where);
