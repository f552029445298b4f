import Citrus from "lucide-react-native/icons/citrus";
import Eye from "lucide-react-native/icons/eye";
import Footprints from "lucide-react-native/icons/footprints";
import GlassWater from "lucide-react-native/icons/glass-water";
import Hand from "lucide-react-native/icons/hand";
import Puzzle from "lucide-react-native/icons/puzzle";
import Sailboat from "lucide-react-native/icons/sailboat";
import Send from "lucide-react-native/icons/send";

export const EXERCISE_ICONS = {
  naming: Puzzle,
  senses: Eye,
  taste: Citrus,
  text: Send,
  unclench: Hand,
  walk: Footprints,
  water: GlassWater,
  wave: Sailboat,
};
