export { CostFields } from "./CostFields";
export { MedicinesNote } from "./MedicinesNote";
export { UnitsField } from "./UnitsField";
export { UsageSummary } from "./UsageSummary";
export { WhenToStop } from "./WhenToStop";
