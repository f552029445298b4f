import { createContext } from "react";

/** True beneath the app lock. Sheets draw above every view, so they have to hide themselves. */
export const CoveredContext = createContext(false);
