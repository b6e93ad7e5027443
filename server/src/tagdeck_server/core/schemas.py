"""The base class and field types of API models."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr
from pydantic.alias_generators import to_camel

MAX_DATABASE_INTEGER = 2**31 - 1

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class ApiModel(BaseModel):
    """A model whose JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )
