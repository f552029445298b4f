import { ContactSection, LegalPage } from "../components/legal";
import { useServices } from "../context/ServicesContext";

export default function PrivacyScreen() {
  const { contactEmail } = useServices();
  return (
    <LegalPage page="privacy">
      <ContactSection email={contactEmail} />
    </LegalPage>
  );
}
