import { v5 as uuidFrom } from "uuid";

const NAMESPACE = "6f1c0a52-7d0e-4c8b-9b57-3e2a18300406";

/** The same text gives the same id, on any phone and in any release. */
export const deriveId = (text: string) => uuidFrom(new TextEncoder().encode(text), NAMESPACE);
