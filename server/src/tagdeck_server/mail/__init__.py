"""Outgoing mail: queued by the API, composed and sent by the worker."""
