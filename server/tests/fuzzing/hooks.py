"""Loaded by the Schemathesis process. Replaces generated values that would end a request before its handler runs."""

import json
import os
import random
from uuid import UUID

import schemathesis
from pydantic.alias_generators import to_snake

IDS_BY_NAME = json.loads(os.environ["STORE_IDS"])
VALID_BODIES_BY_ROUTE = json.loads(os.environ["VALID_BODIES"])
UNKNOWN_ID_PROBABILITY = 0.1
# A wholly generated body rarely satisfies the rules between its fields.
VALID_BODY_PROBABILITY = 0.5
# JSON Schema cannot describe the normalization of these fields, so nearly every generated value is refused.
VALID_VALUE_PROBABILITY = 0.7
VALID_VALUE_FACTORIES = {
    "phone": lambda generator: f"139{generator.randrange(10**8):08d}",
    "qty": lambda generator: generator.choice(["1", "2", "0.001", "99999.999"]),
}


@schemathesis.hook
def before_call(_context, case, _options):
    generator = random.Random(repr((case.path, case.path_parameters, case.query, case.body)))
    case.path_parameters = replace_values(case.path_parameters, generator)
    case.query = replace_values(case.query, generator)
    if case.media_type == "application/json":
        case.body = replace_values(merge_into_valid_body(case, generator), generator)


def merge_into_valid_body(case, generator):
    valid_body = VALID_BODIES_BY_ROUTE.get(case.operation.label)
    if not valid_body or not isinstance(case.body, dict) or generator.random() > VALID_BODY_PROBABILITY:
        return case.body
    generated_fields = generator.sample(list(case.body.items()), min(2, len(case.body)))
    return valid_body | dict(generated_fields) | {"clientRef": str(UUID(int=generator.getrandbits(128), version=4))}


def replace_values(value, generator, name=""):
    if isinstance(value, dict):
        return {key: replace_values(item, generator, to_snake(str(key))) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_values(item, generator, name.removesuffix("s")) for item in value]
    if name in IDS_BY_NAME and is_uuid(value) and generator.random() > UNKNOWN_ID_PROBABILITY:
        return generator.choice(IDS_BY_NAME[name])
    if name in VALID_VALUE_FACTORIES and generator.random() < VALID_VALUE_PROBABILITY:
        return VALID_VALUE_FACTORIES[name](generator)
    return value


def is_uuid(value):
    try:
        UUID(str(value))
    except ValueError:
        return False
    return True
