"""Project members and invitations."""
