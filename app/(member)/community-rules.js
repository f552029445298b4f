import { CommunityRules } from "../../components/community";
import { Screen } from "../../components/ui";
import { useCommunityInfo } from "../../hooks/useCommunityInfo";

export default function CommunityRulesScreen() {
  const { contactEmail } = useCommunityInfo();
  return (
    <Screen>
      <CommunityRules contactEmail={contactEmail} />
    </Screen>
  );
}
