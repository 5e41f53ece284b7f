"""Field rules that are declared once and enforced by both the API and PostgreSQL."""

from dataclasses import dataclass

from django.core.validators import BaseValidator, MaxValueValidator, MinValueValidator
from django.db import models


@dataclass(frozen=True)
class Bounds:
    """An inclusive numeric range."""

    minimum: float
    maximum: float

    def __contains__(self, value: float) -> bool:
        return self.minimum <= value <= self.maximum

    @property
    def validators(self) -> list[BaseValidator]:
        return [MinValueValidator(self.minimum), MaxValueValidator(self.maximum)]


def build_bounds_constraint(field_name: str, bounds: Bounds) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"%(class)s_{field_name}_bounds",
        condition=models.Q((f"{field_name}__range", (bounds.minimum, bounds.maximum))),
    )


def build_choices_constraint(
    field_name: str, choices: type[models.TextChoices]
) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"%(class)s_{field_name}_choices",
        condition=models.Q((f"{field_name}__in", choices.values)),
    )
