import { tForProducts } from "../../utils/productWords";
import { Field } from "../ui";

export function UnitsField({ products, units }) {
  return (
    <Field
      enterKeyHint="done"
      hint={tForProducts("quit.unitsHint", products)}
      inputMode="numeric"
      label={tForProducts("quit.units", products)}
      {...units.input}
    />
  );
}
