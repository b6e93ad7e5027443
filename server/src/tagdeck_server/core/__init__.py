"""Settings, connections and API conventions that every domain package uses."""
