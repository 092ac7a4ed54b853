from django.urls import path

from zadza.accounts import passkey_views, session_views, social_views, views

urlpatterns = [
    path("auth/otp/deliveries/<uuid:code_id>", views.CodeDeliveryView.as_view()),
    path("auth/otp/request", views.SendCodeView.as_view()),
    path("auth/otp/verify", views.VerifyCodeView.as_view()),
    path("auth/passkeys/options", passkey_views.AuthenticationOptionsView.as_view()),
    path("auth/passkeys/verify", passkey_views.PasskeySignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/social/nonce", social_views.NonceView.as_view()),
    path("auth/social/providers", social_views.ProvidersView.as_view()),
    path("auth/social/verify", social_views.SocialSignInView.as_view()),
    path("me/identities", social_views.IdentitiesView.as_view()),
    path("me/identities/<slug:provider>", social_views.IdentityView.as_view()),
    path("me/identity-tickets", social_views.IdentityTicketView.as_view()),
    path("me/lost-phone", session_views.LostPhoneView.as_view()),
    path("me/passkey-approval", session_views.PasskeyApprovalView.as_view()),
    path("me/passkeys", passkey_views.PasskeysView.as_view()),
    path("me/passkeys/options", passkey_views.RegistrationOptionsView.as_view()),
    path("me/passkeys/<uuid:passkey_id>", passkey_views.PasskeyView.as_view()),
    path("me/sessions", session_views.SessionsView.as_view()),
    path("me/sessions/<uuid:session_id>", session_views.SessionView.as_view()),
    path("me/sessions/<uuid:session_id>/approve", session_views.SessionApprovalView.as_view()),
]
