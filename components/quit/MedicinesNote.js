import PillIcon from "lucide-react-native/icons/pill";
import { t } from "../../locales";
import { Notice } from "../ui";

export function MedicinesNote() {
  return <Notice body={t("quit.medicines")} icon={PillIcon} title={t("quit.medicinesTitle")} />;
}
