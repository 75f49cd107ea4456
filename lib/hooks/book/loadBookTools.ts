export const loadBookTools = () => import("./bookTools");
