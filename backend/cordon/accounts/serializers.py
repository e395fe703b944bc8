from uuid import UUID

from rest_framework import serializers

from cordon.accounts.models import Language, Role, User
from cordon.accounts.services.sign_in_codes import CODE_LENGTH
from cordon.common.serializers import CamelCaseSerializer, TextField


class CurrentUserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField()
    roles = serializers.ListField(child=serializers.ChoiceField(Role.values))
    plant_ids = serializers.SerializerMethodField()
    zone_ids = serializers.SerializerMethodField()
    hod_user_id = serializers.UUIDField(source="hod_id", allow_null=True)
    active = serializers.BooleanField(source="is_active")
    push_enabled = serializers.BooleanField()
    language = serializers.ChoiceField(Language.values)

    def get_plant_ids(self, user: User) -> list[UUID]:
        return list(user.plants.order_by("name").values_list("id", flat=True))

    def get_zone_ids(self, user: User) -> list[UUID]:
        return list(user.zones.order_by("id").values_list("id", flat=True))


class PreferencesSerializer(CamelCaseSerializer):
    push_enabled = serializers.BooleanField(required=False)
    language = serializers.ChoiceField(Language.values, required=False)


class EmailAddressSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)


class SignInCodeSerializer(EmailAddressSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = TextField(max_length=2000)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInSerializer(TokenPairSerializer):
    user = CurrentUserSerializer()


class PasskeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField(allow_null=True)


class PasskeyCeremonySerializer(CamelCaseSerializer):
    challenge_id = serializers.UUIDField()
    options = serializers.DictField()


class PasskeyAssertionSerializer(CamelCaseSerializer):
    challenge_id = serializers.UUIDField()
    credential = serializers.DictField()


class PasskeyRegistrationSerializer(PasskeyAssertionSerializer):
    name = TextField(max_length=80)
