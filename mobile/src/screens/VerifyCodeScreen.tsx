import { useMutation } from "@tanstack/react-query";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AuthCard } from "@/components/auth/AuthCard";
import { AuthErrorBanner } from "@/components/auth/AuthErrorBanner";
import { AuthLayout } from "@/components/auth/AuthLayout";
import { CodeField } from "@/components/auth/CodeField";
import { IconButton, LabeledButton, showToast, ThemedText } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { useCooldown } from "@/hooks/use-cooldown";
import { ApiError } from "@/lib/api/errors";
import { SIGN_IN_CODE_LENGTH } from "@/lib/auth/sign-in-schema";
import type { RootScreenProps } from "@/navigation/types";
import { sizes, spacing } from "@/theme";

const RESEND_COOLDOWN_SECONDS = 30;

function isInvalidCodeError(error: Error | null): boolean {
  return error instanceof ApiError && error.code === "invalid_code";
}

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<"VerifyCode">): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(["auth", "common"]);
  const { requestCode, verifyCode } = useAuth();
  const { remainingSeconds, restart: restartCooldown } = useCooldown(RESEND_COOLDOWN_SECONDS);
  const [code, setCode] = useState("");

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(email, enteredCode),
    onError(error) {
      if (isInvalidCodeError(error)) {
        setCode("");
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      setCode("");
      verification.reset();
      restartCooldown();
      showToast(t("verify.resent"));
    },
  });

  function handleCodeChange(newCode: string): void {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  const isCodeInvalid = isInvalidCodeError(verification.error);
  const submitCode = (): void => verification.mutate(code);

  return (
    <AuthLayout>
      <IconButton
        icon={ChevronLeft}
        label={t("common:actions.back")}
        variant="inverse"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.intro}>
        <ThemedText role="heading" variant="greeting" color="textInverse">
          {t("verify.title")}
        </ThemedText>
        <ThemedText color="textInverseSecondary">{t("verify.intro", { email })}</ThemedText>
      </View>
      <AuthCard>
        <CodeField
          label={t("verify.code")}
          value={code}
          error={isCodeInvalid ? t("common:errors.invalid_code") : undefined}
          onChange={handleCodeChange}
        />
        {verification.error && !isCodeInvalid ? (
          <AuthErrorBanner error={verification.error} onRetry={submitCode} />
        ) : null}
        <LabeledButton
          label={t("verify.submit")}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          loading={verification.isPending}
          onPress={submitCode}
        />
        {remainingSeconds > 0 ? (
          <View style={styles.cooldown}>
            <ThemedText variant="supporting" color="textInverseSecondary" align="center">
              {t("verify.resendIn", { seconds: remainingSeconds })}
            </ThemedText>
          </View>
        ) : (
          <LabeledButton
            label={t("verify.resend")}
            variant="inverse"
            size="medium"
            loading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
        {resend.error ? <AuthErrorBanner error={resend.error} onRetry={resend.mutate} /> : null}
      </AuthCard>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
  cooldown: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
