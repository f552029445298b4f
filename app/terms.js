import { LegalPage } from "../components/legal";

export default function TermsScreen() {
  return <LegalPage page="terms" />;
}
