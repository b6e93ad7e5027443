"""Messages of the WebSocket at /api/v1/events."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from tagdeck_server.core.schemas import ApiModel
from tagdeck_server.projects.schemas import RevisionSummary


class CloseCode(IntEnum):
    """1013: reconnect later. 4400: no valid first message in time. 4401: sign in again."""

    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHENTICATED = 4401


class AuthenticateMessage(ApiModel):
    """The first and only message that a client sends on the WebSocket at /api/v1/events."""

    type: Literal["authenticate"]
    token: str = Field(max_length=2048)


class ReadyMessage(ApiModel):
    """The subscription is active. Earlier events are not replayed, so list the projects now."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(ApiModel):
    """Sent after at most 25 s without another message."""

    type: Literal["heartbeat"] = "heartbeat"


class RevisionCreatedMessage(ApiModel):
    """Sent to all members, the author included. Compare numbers: the order is not guaranteed."""

    type: Literal["revisionCreated"] = "revisionCreated"
    project_id: UUID
    revision: RevisionSummary


class MembersChangedMessage(ApiModel):
    """A member joined, left or has another role, or an invitation was declined."""

    type: Literal["membersChanged"] = "membersChanged"
    project_id: UUID


class ProjectRemovedMessage(ApiModel):
    """The project was deleted, or the recipient is no longer a member."""

    type: Literal["projectRemoved"] = "projectRemoved"
    project_id: UUID


class InvitationsChangedMessage(ApiModel):
    """The recipient's pending invitations changed."""

    type: Literal["invitationsChanged"] = "invitationsChanged"


AnyServerMessage = (
    ReadyMessage
    | HeartbeatMessage
    | RevisionCreatedMessage
    | MembersChangedMessage
    | ProjectRemovedMessage
    | InvitationsChangedMessage
)


class ServerMessage(RootModel[Annotated[AnyServerMessage, Field(discriminator="type")]]):
    """Any message that the server sends on the WebSocket at /api/v1/events."""
