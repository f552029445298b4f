export { Doorways } from "./Doorways";
export { NotAdviceLine } from "./NotAdviceLine";
export { WelcomeIntro } from "./WelcomeIntro";
