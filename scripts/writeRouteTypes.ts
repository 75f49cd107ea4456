import { runExpo } from "./expoCli";

// The development server writes the routes' types as it runs. This does the same without one.
runExpo(["customize", "tsconfig.json"]);
