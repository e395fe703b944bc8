from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from cordon.common.errors import describe_error
from cordon.common.serializers import CamelCaseSerializer, validate_input


class ExampleSerializer(CamelCaseSerializer):
    photo_count = serializers.IntegerField()


def test_input_is_camel_case_and_values_are_snake_case():
    assert validate_input(ExampleSerializer, {"photoCount": 2}) == {"photo_count": 2}


def test_output_is_camel_case():
    assert ExampleSerializer({"photo_count": 2}).data == {"photoCount": 2}


def test_nested_errors_are_named_by_dotted_path():
    error = ValidationError({"rows": [{}, {"name": ["Required."]}], "non_field_errors": ["Bad."]})

    assert describe_error(error)[1]["fields"] == {
        "rows.1.name": ["Required."],
        "nonFieldErrors": ["Bad."],
    }


def test_unknown_path_has_the_error_envelope(api_client):
    assert api_client.get("/hazards/not-an-id").json()["error"]["code"] == "not_found"


def test_anonymous_request_has_the_error_envelope(api_client):
    response = api_client.get("/hazards")

    assert (response.status_code, response.json()["error"]["code"]) == (401, "not_authenticated")
