import { t } from "../locales";

/** The string under `key` for someone's one product, or its `any` form for a mix. */
export function tForProducts(key, products, values) {
  const product = products.length === 1 ? products[0] : "any";
  return t(`${key}.${product}`, { defaults: [{ scope: `${key}.any` }], ...values });
}
