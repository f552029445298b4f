export { PageStack as default } from "../../components/shell";
