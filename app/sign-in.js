import { AddressStep, CodeStep } from "../components/signIn";
import { useSignIn } from "../hooks/useSignIn";

export default function SignInScreen() {
  const { addressStep, codeStep } = useSignIn();
  return codeStep ? <CodeStep {...codeStep} /> : <AddressStep {...addressStep} />;
}
