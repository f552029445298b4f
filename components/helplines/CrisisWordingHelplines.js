import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Notice } from "../ui";
import { HelplineCard } from "./HelplineCard";

/** The response to crisis wording in a form: shows and announces `body`, above a HelplineCard. */
export function CrisisWordingHelplines({ body, title, ...helplineProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(body);
  }, [body]);

  return (
    <>
      <Notice body={body} icon={HeartHandshake} title={title} />
      <HelplineCard {...helplineProps} />
    </>
  );
}
