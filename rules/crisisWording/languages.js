import { english } from "./en/index.js";

export const LANGUAGES = [english];
