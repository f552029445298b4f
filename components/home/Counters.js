import { useState } from "react";
import { t } from "../../locales";
import { formatDate, formatDuration, formatMoney, formatNumber } from "../../utils/format";
import { Inline, Text } from "../ui";
import { Counter } from "./Counter";
import { SumSheet } from "./SumSheet";

export function Counters({ profile, progress }) {
  const [explained, setExplained] = useState(null);
  if (progress.countdownMinutes > 0) {
    return (
      <Text centered tone="secondary">
        {t("home.startsOn", { day: formatDate(profile.quitAt, "weekdayDay") })}
      </Text>
    );
  }

  const values = {
    minutes: formatNumber(progress.minutes),
    money: formatMoney(progress.money, profile.currency),
    life: formatDuration(roughly(progress.lifeMinutes)),
  };
  return (
    <Inline>
      {Object.entries(values).map(([name, value]) => (
        <Counter key={name} name={name} onExplain={setExplained} value={value} />
      ))}
      {explained ? (
        <SumSheet
          name={explained}
          onClose={() => setExplained(null)}
          profile={profile}
          progress={progress}
          value={values[explained]}
        />
      ) : null}
    </Inline>
  );
}

// An estimate needs no minutes once it has hours.
function roughly(minutes) {
  return minutes < 60 ? minutes : minutes - (minutes % 60);
}
