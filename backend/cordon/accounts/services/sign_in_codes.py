import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db.models import F
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext

from cordon.accounts.errors import InvalidCodeError, MailUnavailableError
from cordon.accounts.models import SignInCode, User, normalize_email
from cordon.accounts.selectors import get_active_user
from cordon.accounts.services.throttling import enforce_rate_limit

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(*, email: str) -> None:
    user = get_active_user(email=normalize_email(email))
    enforce_rate_limit(
        key=user.email,
        request_limit=settings.SIGN_IN_CODES_PER_ADDRESS_PER_15_MINUTES,
        duration=timedelta(minutes=15),
    )
    enforce_rate_limit(
        key=user.email,
        request_limit=settings.SIGN_IN_CODES_PER_ADDRESS_PER_DAY,
        duration=timedelta(days=1),
    )
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    SignInCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_code(user=user, code=code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    send_code_email(user=user, code=code)


def verify_sign_in_code(*, email: str, code: str) -> User:
    user = get_active_user(email=normalize_email(email))
    unexpired_code = SignInCode.objects.filter(user=user, expires_at__gt=timezone.now())
    # The attempt is counted before the comparison, so parallel guesses share the same limit.
    has_attempt_left = unexpired_code.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    )
    if not has_attempt_left:
        raise InvalidCodeError
    deleted_count, _ = unexpired_code.filter(code_hash=hash_code(user=user, code=code)).delete()
    if deleted_count == 0:
        raise InvalidCodeError
    return user


def hash_code(*, user: User, code: str) -> str:
    """The salt is the address, so a code stops working when an admin corrects that address."""
    return salted_hmac(f"sign-in-code:{user.email}", code, algorithm="sha256").hexdigest()


def send_code_email(*, user: User, code: str) -> None:
    """Send within the request: the user is waiting, and sign-in must not depend on the broker."""
    with translation.override(user.language):
        subject = gettext("%(code)s is your Cordon sign-in code") % {"code": code}
        context = {"language": user.language, "subject": subject, "code": code}
        text = render_to_string("mail/sign_in_code.txt", context)
        html = render_to_string("mail/sign_in_code.html", context)
    try:
        send_mail(subject, text, from_email=None, recipient_list=[user.email], html_message=html)
    except OSError as error:
        logger.error("Sign-in email for user_id=%s failed: %s", user.id, type(error).__name__)
        raise MailUnavailableError from error
