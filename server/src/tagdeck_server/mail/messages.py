"""The text of each mail. All are plain text, and no subject holds text that a user wrote."""

from dataclasses import dataclass

from tagdeck_server.accounts.codes import CODE_LIFETIME_MINUTES
from tagdeck_server.sharing.invitations import INVITATION_LIFETIME_DAYS
from tagdeck_server.sharing.schemas import ReceivedInvitation


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


def compose_verification_mail(recipient: str, code: str) -> Mail:
    return Mail(
        recipient,
        f"{code} is your Tagdeck verification code",
        f"Enter this code in Tagdeck to confirm your email address:\n\n{code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
        "If you did not create an account, ignore this message.\n",
    )


def compose_existing_account_mail(recipient: str) -> Mail:
    return Mail(
        recipient,
        "You already have a Tagdeck account",
        "Someone tried to create a Tagdeck account with this email address, "
        "but you already have one. Nothing has changed.\n\n"
        "If that was you, sign in instead. If you forgot your password, "
        "you can reset it from the sign-in screen.\n",
    )


def compose_password_reset_mail(recipient: str, code: str) -> Mail:
    return Mail(
        recipient,
        f"{code} is your Tagdeck password reset code",
        f"Enter this code in Tagdeck to choose a new password:\n\n{code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
        "If you did not ask for it, ignore this message. Your password stays the same.\n",
    )


def compose_invitation_mail(invitation: ReceivedInvitation) -> Mail:
    inviter = invitation.invited_by.email
    permission = "edit" if invitation.role == "editor" else "view"
    return Mail(
        invitation.email,
        "You are invited to a Tagdeck project",
        f'{inviter} invited you to {permission} the project "{invitation.project_name}".\n\n'
        "To accept, open Tagdeck, go to Settings, then Account, and sign in or create an account "
        f"with this email address. Ask {inviter} for the server address if you do not have it.\n\n"
        f"The invitation expires in {INVITATION_LIFETIME_DAYS} days.\n",
    )
