from django.urls import path

from cordon.accounts.views import associations, passkeys, profile, sign_in

urlpatterns = [
    path("auth/request-code", sign_in.RequestCodeView.as_view()),
    path("auth/verify-code", sign_in.VerifyCodeView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/sign-out", sign_in.SignOutView.as_view()),
    path("auth/passkeys", passkeys.PasskeyListView.as_view()),
    path("auth/passkeys/register-options", passkeys.RegistrationOptionsView.as_view()),
    path("auth/passkeys/register", passkeys.RegistrationView.as_view()),
    path("auth/passkeys/assert-options", passkeys.AssertionOptionsView.as_view()),
    path("auth/passkeys/assert", passkeys.AssertionView.as_view()),
    path("auth/passkeys/<uuid:id>", passkeys.PasskeyDetailView.as_view()),
    path("me", profile.CurrentUserView.as_view()),
    path(".well-known/apple-app-site-association", associations.AppleAssociationView.as_view()),
    path(".well-known/assetlinks.json", associations.AndroidAssociationView.as_view()),
]
