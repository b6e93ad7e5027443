"""Images, stored once per SHA-256 hash."""
