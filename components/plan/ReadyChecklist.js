import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { t } from "../../locales";
import { tForProducts } from "../../utils/productWords";
import { Block, ErrorText, Icon, Pill, Row, RowGroup } from "../ui";

/** The steps before the quit date. `compact` omits the advice under each step. */
export function ReadyChecklist({ compact, products, steps, toggleAction }) {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Block
      action={<Pill label={t("plan.checklist.progress", { doneCount, stepCount: steps.length })} />}
      title={t("plan.checklist.title")}
    >
      <RowGroup>
        {steps.map(({ isDone, name }) => (
          <Row
            aria-checked={isDone}
            detail={compact ? null : tForProducts(`plan.checklist.${name}.advice`, products)}
            key={name}
            label={t(`plan.checklist.${name}.label`)}
            onPress={() => toggleAction.run(name)}
            role="checkbox"
            trailing={
              <Icon
                glyph={isDone ? CircleCheck : Circle}
                size={24}
                tone={isDone ? "sage" : "outline"}
              />
            }
          />
        ))}
      </RowGroup>
      <ErrorText>{toggleAction.error}</ErrorText>
    </Block>
  );
}
