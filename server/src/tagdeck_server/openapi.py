"""Writes the OpenAPI file: python -m tagdeck_server.openapi openapi.json."""

import argparse
import json
from pathlib import Path

from fastapi import FastAPI
from pydantic import TypeAdapter

from tagdeck_server.api import create_api_router
from tagdeck_server.events.schemas import AuthenticateMessage, CloseCode, ServerMessage


def render_openapi() -> str:
    app = FastAPI(title="Tagdeck server", version="1")
    app.include_router(create_api_router())
    schema = app.openapi()
    # OpenAPI has no WebSocket operations, so their messages are added as plain components.
    _, websocket_schema = TypeAdapter.json_schemas(
        [
            (model, "serialization", TypeAdapter(model))
            for model in (AuthenticateMessage, CloseCode, ServerMessage)
        ],
        ref_template="#/components/schemas/{model}",
    )
    components = websocket_schema["$defs"] | schema["components"]["schemas"]
    schema["components"]["schemas"] = dict(sorted(components.items()))
    return json.dumps(schema, indent=2) + "\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path)
    parser.parse_args().output_path.write_text(render_openapi(), newline="\n")
