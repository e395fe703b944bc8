import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement, ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AuthCard } from "@/components/auth/AuthCard";
import { AuthErrorBanner } from "@/components/auth/AuthErrorBanner";
import { AuthLayout } from "@/components/auth/AuthLayout";
import { BrandIntro } from "@/components/auth/BrandIntro";
import { SignedOutNotice } from "@/components/auth/SignedOutNotice";
import { FormField, LabeledButton, ThemedText } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { usePasskeySignIn } from "@/hooks/use-passkeys";
import { useServices } from "@/hooks/use-services";
import { signInSchema } from "@/lib/auth/sign-in-schema";

export function SignInScreen({ footer }: { footer?: ReactNode }): ReactElement {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const { passkeys } = useServices();
  const { requestCode } = useAuth();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "" } });
  const passkeySignIn = usePasskeySignIn();
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_result, email) => navigation.navigate("VerifyCode", { email }),
  });

  const submitEmail = form.handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      passkeySignIn.reset();
      codeRequest.mutate(email);
    }
  });

  function signInWithPasskey(): void {
    codeRequest.reset();
    passkeySignIn.mutate();
  }

  return (
    <AuthLayout>
      <BrandIntro />
      <SignedOutNotice />
      <AuthCard>
        <Controller
          control={form.control}
          name="email"
          render={({ field, fieldState }) => (
            <FormField
              inverse
              label={t("signIn.email")}
              placeholder={t("signIn.emailPlaceholder")}
              error={fieldState.error ? t("signIn.invalidEmail") : undefined}
              icon={Mail}
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              inputMode="email"
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitEmail()}
            />
          )}
        />
        {codeRequest.error ? (
          <AuthErrorBanner error={codeRequest.error} onRetry={submitEmail} />
        ) : null}
        <LabeledButton
          label={t("signIn.requestCode")}
          trailingIcon={ArrowRight}
          loading={codeRequest.isPending}
          onPress={() => submitEmail()}
        />
        {passkeys.isSupported() ? (
          <>
            <ThemedText variant="supporting" color="textInverseSecondary" align="center">
              {t("signIn.or")}
            </ThemedText>
            <LabeledButton
              label={t("signIn.usePasskey")}
              variant="inverse"
              icon={KeyRound}
              loading={passkeySignIn.isPending}
              onPress={signInWithPasskey}
            />
          </>
        ) : null}
        {passkeySignIn.error ? (
          <AuthErrorBanner
            error={passkeySignIn.error}
            fallbackMessage={t("signIn.passkeyFailed")}
            onRetry={signInWithPasskey}
          />
        ) : null}
      </AuthCard>
      {footer}
    </AuthLayout>
  );
}
