"""Projects, their revisions and the role checks on them."""
