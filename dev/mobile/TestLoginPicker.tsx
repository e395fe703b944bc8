import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow, HeaderPill, SectionLabel, ThemedText } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useServices } from "@/hooks/use-services";
import { spacing } from "@/theme";

const TEST_LOGINS = [
  "reporter",
  "new-reporter",
  "assignee",
  "ehs",
  "hod",
  "management",
  "admin",
  "second-plant-ehs",
];

async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/emails?to=${encodeURIComponent(email)}`);
  const [newestEmail] = (await response.json()) as { body: string }[];
  const code = newestEmail?.body.match(/\b\d{6}\b/)?.[0];
  if (code === undefined) {
    throw new Error(`The newest email to ${email} contains no sign-in code`);
  }
  return code;
}

/** Signs in as a seeded user through the real endpoints, reading the code from the dev inbox. */
export function TestLoginPicker(): ReactElement {
  const { apiUrl } = useServices();
  const { requestCode, verifyCode } = useAuth();
  const getErrorMessage = useErrorMessage();

  const signIn = useMutation({
    async mutationFn(email: string) {
      await requestCode(email);
      await verifyCode(email, await fetchSignInCode(apiUrl, email));
    },
  });

  return (
    <View style={styles.picker}>
      <SectionLabel label="Test logins" color="primary300" />
      <ChipRow>
        {TEST_LOGINS.map((login) => (
          <HeaderPill
            key={login}
            label={login}
            onPress={() => signIn.mutate(`${login}@cordon.test`)}
          />
        ))}
      </ChipRow>
      {signIn.error ? (
        <ThemedText variant="supporting" color="dangerInverse">
          {getErrorMessage(signIn.error)}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
});
