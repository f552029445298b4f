import { t } from "../../locales";
import { ErrorText, Option, OptionGroup, Sheet } from "../ui";

const APPEARANCES = ["system", "light", "dark"];

export function AppearanceSheet({ appearance: { save, value }, onClose }) {
  return (
    <Sheet onClose={onClose} title={t("settings.appearance.title")}>
      <OptionGroup label={t("settings.appearance.title")}>
        {APPEARANCES.map((name) => (
          <Option
            detail={name === "system" ? t("settings.appearance.systemDetail") : null}
            key={name}
            label={t(`settings.appearance.names.${name}`)}
            onPress={async () => (await save.run(name)) && onClose()}
            selected={name === value}
          />
        ))}
      </OptionGroup>
      <ErrorText>{save.error}</ErrorText>
    </Sheet>
  );
}
