"""Live updates over WebSockets, carried between processes by Redis."""
