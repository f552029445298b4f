// `smoke` is for cigarettes and hookah. `noSmoke` makes no claim that holds only for smoke.
export const milestones = {
  "20m": { noSmoke: "Your pulse settles", smoke: "Your pulse settles", time: "20 minutes" },
  "8h": { noSmoke: "Nicotine is falling", smoke: "Oxygen recovers", time: "8 hours" },
  "24h": { noSmoke: "Nicotine clears", smoke: "Nicotine clears", time: "24 hours" },
  "48h": { noSmoke: "Your body adjusts", smoke: "Taste and smell return", time: "48 hours" },
  "72h": { noSmoke: "Into the peak week", smoke: "Breathing eases", time: "72 hours" },
  "2w": { noSmoke: "Withdrawal eases", smoke: "Circulation improves", time: "2 weeks" },
  "1mo": { noSmoke: "Withdrawal fades", smoke: "Less coughing", time: "1 month" },
  "3mo": { noSmoke: "New routines hold", smoke: "Lungs work better", time: "3 months" },
  "9mo": { noSmoke: "Most triggers met", smoke: "Less wheezing", time: "9 months" },
  "1y": { noSmoke: "A full year", smoke: "Your heart is safer", time: "1 year" },
};
