import Send from "lucide-react-native/icons/send";
import { t } from "../../locales";
import { ErrorText, IconCard, Text } from "../ui";
import { ExerciseLayout } from "./ExerciseLayout";

/** Lists message templates. Tapping one passes its text to `share.run`. */
export function ShareExercise({ share, ...props }) {
  const { heading, hint, templates } = t("crisis.exercises.text");
  return (
    <ExerciseLayout {...props}>
      <Text centered variant="figure">
        {heading}
      </Text>
      <Text centered tone="secondary">
        {hint}
      </Text>
      <ErrorText>{share.error}</ErrorText>
      {templates.map((template) => (
        <IconCard icon={Send} key={template} onPress={() => share.run(template)} title={template} />
      ))}
    </ExerciseLayout>
  );
}
