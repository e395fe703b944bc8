import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower, Trim
from django.utils import timezone


class Role(models.TextChoices):
    REPORTER = "reporter"
    ASSIGNEE = "assignee"
    EHS = "ehs"
    HOD = "hod"
    MANAGEMENT = "management"
    ADMIN = "admin"


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"
    HINDI = "hi"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The subject of tokens and the user handle of passkeys; unlike id, no other user sees it.
    auth_id = models.UUIDField(unique=True, default=uuid.uuid4)
    name = models.CharField(max_length=120)
    email = models.EmailField(unique=True)
    phone = models.CharField(max_length=32, blank=True, default="")
    roles = ArrayField(models.CharField(max_length=16, choices=Role.choices), default=list)
    hod = models.ForeignKey(
        "self", null=True, blank=True, on_delete=models.PROTECT, related_name="subordinates"
    )
    is_active = models.BooleanField(default=True)
    push_enabled = models.BooleanField(default=True)
    language = models.CharField(max_length=2, choices=Language.choices, default=Language.ENGLISH)

    # Users sign in with an emailed code or a passkey, and Session records each sign-in.
    password = None  # type: ignore[assignment]
    last_login = None

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = (GinIndex(fields=["roles"], name="user_roles"),)
        constraints = (
            models.CheckConstraint(
                name="user_email_normalized", condition=Q(email=Lower(Trim("email")))
            ),
            models.CheckConstraint(
                name="user_roles_known", condition=Q(roles__contained_by=Role.values)
            ),
            models.CheckConstraint(
                name="user_admin_requires_ehs",
                condition=~Q(roles__contains=["admin"]) | Q(roles__contains=["ehs"]),
            ),
            models.CheckConstraint(name="user_is_not_own_hod", condition=~Q(hod=F("id"))),
        )

    def has_role(self, *roles: str) -> bool:
        """Return whether the user has at least one of roles."""
        return any(role in self.roles for role in roles)


class SignInCode(models.Model):
    """The user's most recent emailed code. Requesting another replaces it."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class Session(models.Model):
    """One signed-in device. Deleting the row revokes every refresh token issued for it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now)


class Passkey(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="passkeys")
    name = models.CharField(max_length=80)
    credential_id = models.BinaryField(unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(null=True)


class PasskeyChallenge(models.Model):
    """A single-use WebAuthn challenge. user is set for a registration and null for a sign-in."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE)
    value = models.BinaryField()
    expires_at = models.DateTimeField(db_index=True)


class ThrottleWindow(models.Model):
    """The request count of one throttle key, in PostgreSQL so that all processes share it."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
