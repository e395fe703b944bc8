from rest_framework import status
from rest_framework.exceptions import APIException


class NotAuthorizedError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "not_authorized"
    default_detail = "The account is unknown or inactive."


class InvalidCodeError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_code"
    default_detail = "code is wrong, expired, already used or out of attempts."


class InvalidTokenError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_token"
    default_detail = "The token is malformed, expired or revoked."


class InvalidPasskeyError(APIException):
    # Not 401: on registration the app would take that for an expired access token.
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "invalid_passkey"
    default_detail = "credential failed verification, or challengeId is expired or already used."


class MailUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "mail_unavailable"
    default_detail = "The SMTP server did not accept the sign-in email."
