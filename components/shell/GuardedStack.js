import { Stack } from "expo-router";
import { PageStack } from "./PageStack";

export function GuardedStack({ routes }) {
  return (
    <PageStack>
      {routes.map(({ name, open }) => (
        <Stack.Protected guard={open} key={name}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </PageStack>
  );
}
