"""Backup, version history and sharing for Tagdeck projects."""
