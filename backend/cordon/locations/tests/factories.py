import factory

from cordon.locations.models import Area, Plant, Zone


class PlantFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Plant

    name = factory.Sequence(lambda index: f"Plant {index}")


class AreaFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Area

    plant = factory.SubFactory(PlantFactory)
    name = factory.Sequence(lambda index: f"Area {index}")


class ZoneFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Zone
        skip_postgeneration_save = True

    plant = factory.SubFactory(PlantFactory)
    area = factory.SubFactory(AreaFactory, plant=factory.SelfAttribute("..plant"))
    name = factory.Sequence(lambda index: f"Zone {index}")

    @factory.post_generation
    def in_charges(self, create, users):
        self.in_charges.add(*users or [])
