export const loadFileTools = () => import("./fileTools");
