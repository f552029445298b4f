import { Question, TestProgress } from "../components/test";
import { ErrorText, Screen } from "../components/ui";
import { useTest } from "../hooks/useTest";

export default function TestScreen() {
  const { answer, number, onBack, onClose, question, total } = useTest();
  return (
    // The key starts each question at the top of the page.
    <Screen
      key={number}
      top={<TestProgress number={number} onBack={onBack} onClose={onClose} total={total} />}
    >
      <ErrorText>{answer.error}</ErrorText>
      <Question onAnswer={answer.run} {...question} />
    </Screen>
  );
}
