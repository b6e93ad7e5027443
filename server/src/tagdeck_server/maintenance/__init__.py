"""Scheduled deletion of old and unused data."""
