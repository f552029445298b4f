import { readLabelledMessages, scoreMessages } from "../rules/test/support/crisisWordingScore.js";

function formatRate(count, total) {
  return total === 0 ? "-" : `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}

function formatScore(score) {
  const { falseNegatives, falsePositives, misclassified, negativeCount, positiveCount } = score;
  return {
    caught: formatRate(positiveCount - falseNegatives.length, positiveCount),
    "false alarms": formatRate(falsePositives.length, negativeCount),
    "wrong kind": misclassified.length,
  };
}

function printReport(messages) {
  const score = scoreMessages(messages);
  const errors = [...score.falseNegatives, ...score.falsePositives, ...score.misclassified];
  for (const { actual, label, text } of errors) console.log(`${label} -> ${actual}: ${text}`);

  const rows = {};
  for (const language of new Set(messages.map(({ lang }) => lang))) {
    rows[language] = formatScore(scoreMessages(messages.filter(({ lang }) => lang === language)));
  }
  console.table({ ...rows, all: formatScore(score) });
}

try {
  const paths = process.argv.slice(2);
  if (paths.length === 0) throw new Error("Usage: node scripts/scoreCrisisWording.mjs FILE...");
  printReport(paths.flatMap(readLabelledMessages));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
