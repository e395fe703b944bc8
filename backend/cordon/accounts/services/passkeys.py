"""WebAuthn registration and sign-in ceremonies, with discoverable credentials."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

import webauthn
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone
from webauthn.helpers import (
    bytes_to_base64url,
    options_to_json_dict,
    parse_authentication_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from cordon.accounts.errors import InvalidPasskeyError
from cordon.accounts.models import Passkey, PasskeyChallenge, User
from cordon.accounts.selectors import get_active_user

CHALLENGE_LIFETIME = timedelta(minutes=5)
# The limit of the WebAuthn specification, which py_webauthn does not check.
MAX_CREDENTIAL_ID_BYTES = 1023
# py_webauthn lets built-in errors through when a credential's base64url or CBOR is malformed.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, LookupError, TypeError)


@dataclass(frozen=True)
class Ceremony:
    challenge_id: UUID
    options: dict[str, Any]


def start_registration(*, user: User) -> Ceremony:
    challenge = create_challenge(user=user)
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name="Cordon",
        user_id=user.auth_id.bytes,
        user_name=user.email,
        user_display_name=user.name,
        challenge=bytes(challenge.value),
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
    )
    return Ceremony(challenge_id=challenge.id, options=options_to_json_dict(options))


def finish_registration(
    *, user: User, challenge_id: UUID, name: str, credential: dict[str, Any]
) -> Passkey:
    expected_challenge = consume_challenge(challenge_id=challenge_id, user=user)
    try:
        verification = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=expected_challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_expected_origins(),
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise InvalidPasskeyError from error
    if len(verification.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidPasskeyError(f"credential.id must not exceed {MAX_CREDENTIAL_ID_BYTES} bytes.")
    try:
        with transaction.atomic():
            return user.passkeys.create(
                name=name,
                credential_id=verification.credential_id,
                public_key=verification.credential_public_key,
                sign_count=verification.sign_count,
            )
    except IntegrityError as error:
        raise InvalidPasskeyError("credential is already registered.") from error


def start_assertion() -> Ceremony:
    challenge = create_challenge(user=None)
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=bytes(challenge.value),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return Ceremony(challenge_id=challenge.id, options=options_to_json_dict(options))


def finish_assertion(*, challenge_id: UUID, credential: dict[str, Any]) -> User:
    expected_challenge = consume_challenge(challenge_id=challenge_id, user=None)
    try:
        assertion = parse_authentication_credential_json(credential)
        passkey = Passkey.objects.get(credential_id=assertion.raw_id)
        verification = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=expected_challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_expected_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (Passkey.DoesNotExist, *VERIFICATION_ERRORS) as error:
        raise InvalidPasskeyError from error
    user = get_active_user(id=passkey.user_id)
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = timezone.now()
    passkey.save(update_fields=["sign_count", "last_used_at"])
    return user


def create_challenge(*, user: User | None) -> PasskeyChallenge:
    now = timezone.now()
    PasskeyChallenge.objects.filter(expires_at__lte=now).delete()
    return PasskeyChallenge.objects.create(
        user=user, value=secrets.token_bytes(32), expires_at=now + CHALLENGE_LIFETIME
    )


@transaction.atomic
def consume_challenge(*, challenge_id: UUID, user: User | None) -> bytes:
    challenge = (
        PasskeyChallenge.objects.select_for_update()
        .filter(id=challenge_id, user=user, expires_at__gt=timezone.now())
        .first()
    )
    if challenge is None:
        raise InvalidPasskeyError
    challenge.delete()
    return bytes(challenge.value)


def get_relying_party_id() -> str:
    return str(urlsplit(settings.PUBLIC_URL).hostname)


def get_expected_origins() -> list[str]:
    """iOS reports the HTTPS origin; Android reports the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
    ]
    return [*settings.PASSKEY_WEB_ORIGINS, *android_origins]
