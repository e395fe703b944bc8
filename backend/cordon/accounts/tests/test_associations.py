def test_apple_file_names_the_app(api_client, settings):
    settings.IOS_TEAM_ID = "TEAM123456"
    settings.IOS_BUNDLE_ID = "com.example.cordon"

    association = api_client.get("/.well-known/apple-app-site-association").json()

    assert association["webcredentials"] == {"apps": ["TEAM123456.com.example.cordon"]}


def test_android_file_names_the_package_and_certificate(api_client, settings):
    settings.ANDROID_PACKAGE_NAME = "com.example.cordon"
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AB:CD"]

    [statement] = api_client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.cordon",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
