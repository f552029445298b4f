import { ELSEWHERE, HELPLINE_COUNTRIES } from "../../content/helplines";
import { t } from "../../locales";
import { Chip, OptionGroup, Sheet } from "../ui";

export function CountrySheet({ country, onChoose, onClose }) {
  const codes = [...HELPLINE_COUNTRIES].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
  return (
    <Sheet onClose={onClose} title={t("helplines.country")}>
      <OptionGroup label={t("helplines.country")} wrap>
        {[...codes, ELSEWHERE].map((code) => (
          <Chip
            key={code}
            label={nameOf(code)}
            onPress={() => {
              onChoose(code);
              onClose();
            }}
            selected={code === country}
          />
        ))}
      </OptionGroup>
    </Sheet>
  );
}

function nameOf(code) {
  return t(`helplines.countries.${code}`);
}
