"""Print the OpenAPI document. No database connection is opened."""

import json

from roadstead.application import create_app
from roadstead.config import Settings

if __name__ == "__main__":
    print(json.dumps(create_app(Settings(database_url="postgresql://")).openapi(), indent=2))
