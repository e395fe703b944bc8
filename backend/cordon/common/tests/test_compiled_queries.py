import pytest

from cordon.accounts.models import User
from cordon.accounts.tests.factories import UserFactory
from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.common.lookups import IdIn

pytestmark = pytest.mark.django_db

ACTIVE_USERS_BY_NAME = User.objects.filter(name=Parameter("name"), is_active=True)


def test_each_call_binds_its_own_arguments():
    first, second = UserFactory(name="Asha"), UserFactory(name="Ben")
    query = CompiledQuery(ACTIVE_USERS_BY_NAME.values_list("id"))

    assert query.fetch_values(name="Asha") == [first.id]
    assert query.fetch_values(name="Ben") == [second.id]


def test_constants_of_the_queryset_are_kept():
    UserFactory(name="Asha", language="es")
    expected = UserFactory(name="Asha", language="hi")
    query = CompiledQuery(ACTIVE_USERS_BY_NAME.filter(language="hi").values_list("id", "language"))

    assert query.fetch_rows(name="Asha") == [(expected.id, "hi")]


def test_argument_is_a_value_and_not_sql():
    UserFactory()
    expected = UserFactory(name="%s' OR '1'='1")

    assert CompiledQuery(ACTIVE_USERS_BY_NAME).fetch_instances(name=expected.name) == [expected]


def test_missing_argument_is_named():
    with pytest.raises(KeyError, match="name"):
        CompiledQuery(ACTIVE_USERS_BY_NAME).fetch_rows()


def test_instance_has_the_field_values_of_an_ordinary_query():
    user = UserFactory(roles=["reporter", "ehs"])
    names = [field.attname for field in User._meta.concrete_fields]

    [instance] = CompiledQuery(ACTIVE_USERS_BY_NAME).fetch_instances(name=user.name)

    assert {name: getattr(instance, name) for name in names} == User.objects.values().get()


def test_only_defers_the_other_fields():
    user = UserFactory()

    [instance] = CompiledQuery(ACTIVE_USERS_BY_NAME.only("email")).fetch_instances(name=user.name)

    assert (instance.email, "name" in instance.get_deferred_fields()) == (user.email, True)


@pytest.mark.parametrize("id_count", [0, 2])
def test_id_list_can_have_any_length(id_count):
    ids = [user.id for user in UserFactory.create_batch(3)][:id_count]
    query = CompiledQuery(User.objects.filter(IdIn("id", Parameter("ids"))).values_list("id"))

    assert set(query.fetch_values(ids=ids)) == set(ids)
