import { createContext } from "react";

/** True while the app lock hides the screens from the app switcher, without closing anything. */
export const ObscuredContext = createContext(false);
