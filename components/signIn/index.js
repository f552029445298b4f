export { AddressStep } from "./AddressStep";
export { CodeStep } from "./CodeStep";
