"""A WebAuthn authenticator with one ES256 credential and "none" attestation."""

import hashlib
import json
import secrets

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_CREDENTIAL_FLAG = 0x40
EMPTY_AAGUID = bytes(16)


class SoftwareAuthenticator:
    def __init__(self, origin):
        self.origin = origin
        self.verifies_user = True
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)

    def create_credential(self, options):
        point = self.private_key.public_key().public_numbers()
        # COSE key: type EC2, algorithm ES256, curve P-256, x, y.
        public_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], ATTESTED_CREDENTIAL_FLAG)
            + EMPTY_AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(public_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps(attestation),
        )

    def get_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"])
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def build_authenticator_data(self, relying_party_id, extra_flags=0):
        flags = USER_PRESENT_FLAG | extra_flags | (USER_VERIFIED_FLAG if self.verifies_user else 0)
        # Synced passkeys always report a signature count of 0.
        return hashlib.sha256(relying_party_id.encode()).digest() + bytes([flags]) + bytes(4)

    def build_client_data(self, ceremony_type, options):
        client_data = {
            "type": ceremony_type,
            "challenge": options["challenge"],
            "origin": self.origin,
        }
        return json.dumps(client_data).encode()

    def build_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
