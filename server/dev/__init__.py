"""Development tooling. The server runs without this package."""
