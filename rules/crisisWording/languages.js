import { german } from "./de/index.js";
import { english } from "./en/index.js";
import { spanish } from "./es/index.js";
import { turkish } from "./tr/index.js";

export const LANGUAGES = [english, german, spanish, turkish];
