"""Users, passwords, emailed codes and signed-in devices."""
