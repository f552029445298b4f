import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { t } from "../../locales";
import { goBack } from "../../utils/navigation";
import { IconButton } from "./IconButton";

export function BackButton({ onPress = goBack }) {
  return <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onPress} />;
}
