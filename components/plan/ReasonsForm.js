import Plus from "lucide-react-native/icons/plus";
import { t } from "../../locales";
import { Button, Field, Inline, Option, OptionGroup } from "../ui";

export function ReasonsForm({ fieldProps, onAdd, onToggle, options }) {
  return (
    <>
      <Field
        enterKeyHint="done"
        label={t("plan.reasons.fieldLabel")}
        onSubmitEditing={onAdd}
        placeholder={t("plan.reasons.placeholder")}
        {...fieldProps}
      />
      <Inline>
        <Button
          compact
          icon={Plus}
          label={t("plan.reasons.add")}
          onPress={onAdd}
          variant="outline"
        />
      </Inline>
      <OptionGroup label={t("plan.reasons.title")} multiple>
        {options.map(({ isSelected, text }) => (
          <Option
            key={text}
            label={text}
            multiple
            onPress={() => onToggle(text)}
            selected={isSelected}
          />
        ))}
      </OptionGroup>
    </>
  );
}
