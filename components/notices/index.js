export { HomeNotices } from "./HomeNotices";
