"""The compiled catalogs are committed, so that a fresh clone needs no gettext tools."""

import ast
import gettext
import re

import pytest
from django.conf import settings

SOURCE_DIRECTORY = settings.BASE_DIR / "cordon"
GETTEXT_FUNCTION_NAMES = {"_", "gettext", "gettext_lazy", "gettext_noop"}
TRANSLATE_TAG = re.compile(r'{% translate "(.+?)"')


class MissingTranslations(gettext.NullTranslations):
    def gettext(self, message):
        return None


def find_message_ids():
    for path in SOURCE_DIRECTORY.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
            match node:
                case ast.Call(ast.Name(name), [ast.Constant(message_id)]):
                    if name in GETTEXT_FUNCTION_NAMES:
                        yield message_id
    for path in SOURCE_DIRECTORY.glob("*/templates/**/*.*"):
        yield from TRANSLATE_TAG.findall(path.read_text(encoding="utf-8"))


@pytest.mark.parametrize("language", ["es", "hi"])
def test_compiled_catalog_translates_every_message(language):
    catalog = gettext.translation("django", settings.BASE_DIR / "locale", [language])
    catalog.add_fallback(MissingTranslations())

    missing_ids = [text for text in find_message_ids() if catalog.gettext(text) is None]

    assert missing_ids == []
