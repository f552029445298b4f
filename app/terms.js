import { ContactSection, LegalPage } from "../components/legal";
import { useServices } from "../context/ServicesContext";

export default function TermsScreen() {
  const { contactEmail } = useServices();
  return (
    <LegalPage page="terms">
      <ContactSection email={contactEmail} />
    </LegalPage>
  );
}
