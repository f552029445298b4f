import CircleCheck from "lucide-react-native/icons/circle-check";
import { Icon } from "../ui";

export function DoneMark() {
  return <Icon glyph={CircleCheck} size={26} tone="sage" />;
}
