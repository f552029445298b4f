export { ContactSection } from "./ContactSection";
export { LegalPage } from "./LegalPage";
