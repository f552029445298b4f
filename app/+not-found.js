import Compass from "lucide-react-native/icons/compass";
import { Screen, StateMessage } from "../components/ui";
import { t } from "../locales";
import { goBack } from "../utils/navigation";

export default function NotFoundScreen() {
  return (
    <Screen>
      <StateMessage
        actionLabel={t("common.states.notFoundAction")}
        body={t("common.states.notFoundBody")}
        icon={Compass}
        onAction={goBack}
        title={t("common.states.notFoundTitle")}
      />
    </Screen>
  );
}
