export { CostFields } from "./CostFields";
export { MedicinesNote } from "./MedicinesNote";
export { UnitsField } from "./UnitsField";
export { WhenToStop } from "./WhenToStop";
