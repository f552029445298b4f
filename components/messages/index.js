export { MessagePlayer } from "./MessagePlayer";
