import { LegalPage } from "../components/legal";

export default function PrivacyScreen() {
  return <LegalPage page="privacy" />;
}
