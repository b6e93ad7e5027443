// The routes of the team server that the app uses.
import { concatBytes } from '../../drivers/binary/ByteWriter';
import type { Schemas } from './ApiError';
import { HttpClient, type HttpClientOptions } from './HttpClient';

const PAGE_SIZE = 200;

export type MemberRole = Schemas['InviteRequest']['role'];

async function listAllPages<Item>(
  loadPage: (query: { limit: number; offset: number }) => Promise<{ items: Item[]; total: number }>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (;;) {
    const page = await loadPage({ limit: PAGE_SIZE, offset: items.length });
    items.push(...page.items);
    if (page.items.length === 0 || items.length >= page.total) return items;
  }
}

export class ServerApi {
  private readonly http: HttpClient;

  constructor(options: HttpClientOptions) {
    this.http = new HttpClient(options);
  }

  getServerInfo(): Promise<Schemas['ServerInfo']> {
    return this.http.requestJson('get', '/api/v1/server', {});
  }

  register(body: Schemas['RegisterRequest']): Promise<void> {
    return this.http.requestJson('post', '/api/v1/auth/register', { body });
  }

  resendVerification(body: Schemas['EmailRequest']): Promise<void> {
    return this.http.requestJson('post', '/api/v1/auth/resend-verification', { body });
  }

  verifyEmail(body: Schemas['VerifyEmailRequest']): Promise<Schemas['SignInResponse']> {
    return this.http.requestJson('post', '/api/v1/auth/verify-email', { body });
  }

  signIn(body: Schemas['SignInRequest']): Promise<Schemas['SignInResponse']> {
    return this.http.requestJson('post', '/api/v1/auth/sign-in', { body });
  }

  requestPasswordReset(body: Schemas['EmailRequest']): Promise<void> {
    return this.http.requestJson('post', '/api/v1/auth/request-password-reset', { body });
  }

  resetPassword(body: Schemas['ResetPasswordRequest']): Promise<void> {
    return this.http.requestJson('post', '/api/v1/auth/reset-password', { body });
  }

  signOut(): Promise<void> {
    return this.http.requestJson('post', '/api/v1/account/sign-out', {});
  }

  changePassword(body: Schemas['ChangePasswordRequest']): Promise<void> {
    return this.http.requestJson('post', '/api/v1/account/change-password', { body });
  }

  deleteAccount(body: Schemas['DeleteAccountRequest']): Promise<void> {
    return this.http.requestJson('post', '/api/v1/account/delete', { body });
  }

  listDevices(): Promise<Schemas['Device'][]> {
    return listAllPages((query) =>
      this.http.requestJson('get', '/api/v1/account/devices', { query }),
    );
  }

  revokeDevice(deviceId: string): Promise<void> {
    const path = { device_id: deviceId };
    return this.http.requestJson('delete', '/api/v1/account/devices/{device_id}', { path });
  }

  listProjects(): Promise<Schemas['ProjectSummary'][]> {
    return listAllPages((query) => this.http.requestJson('get', '/api/v1/projects', { query }));
  }

  getProject(projectId: string): Promise<Schemas['ProjectSummary']> {
    const path = { project_id: projectId };
    return this.http.requestJson('get', '/api/v1/projects/{project_id}', { path });
  }

  deleteProject(projectId: string): Promise<void> {
    const path = { project_id: projectId };
    return this.http.requestJson('delete', '/api/v1/projects/{project_id}', { path });
  }

  uploadDocument(
    projectId: string,
    baseRevision: number,
    bytes: Uint8Array,
  ): Promise<Schemas['RevisionSummary']> {
    const input = { path: { project_id: projectId }, query: { baseRevision } };
    const route = '/api/v1/projects/{project_id}/document';
    return this.http.uploadBytes(route, input, bytes, 'application/json');
  }

  downloadDocument(projectId: string, number: number): Promise<Uint8Array> {
    return this.http.downloadBytes('/api/v1/projects/{project_id}/revisions/{number}/document', {
      path: { project_id: projectId, number },
    });
  }

  listRevisions(projectId: string): Promise<Schemas['RevisionSummary'][]> {
    const path = { project_id: projectId };
    return listAllPages((query) =>
      this.http.requestJson('get', '/api/v1/projects/{project_id}/revisions', { path, query }),
    );
  }

  restoreRevision(
    projectId: string,
    number: number,
    baseRevision: number,
  ): Promise<Schemas['RevisionSummary']> {
    const route = '/api/v1/projects/{project_id}/revisions/{number}/restore';
    const path = { project_id: projectId, number };
    return this.http.requestJson('post', route, { path, body: { baseRevision } });
  }

  async findMissingImages(hashes: string[]): Promise<string[]> {
    const body = { hashes };
    return (await this.http.requestJson('post', '/api/v1/images/missing', { body })).hashes;
  }

  /**
   * React Native's FormData takes only file addresses and its Blob takes no bytes, so the multipart
   * body is assembled here. The hash is a safe boundary: no file contains its own SHA-256.
   */
  uploadImage(hash: string, bytes: Uint8Array): Promise<void> {
    const encoder = new TextEncoder();
    const disposition = 'Content-Disposition: form-data; name="file"; filename="image"';
    const body = concatBytes([
      encoder.encode(`--${hash}\r\n${disposition}\r\n\r\n`),
      bytes,
      encoder.encode(`\r\n--${hash}--\r\n`),
    ]);
    const input = { path: { image_hash: hash } };
    const contentType = `multipart/form-data; boundary=${hash}`;
    return this.http.uploadBytes('/api/v1/images/{image_hash}', input, body, contentType);
  }

  downloadImage(hash: string): Promise<Uint8Array> {
    return this.http.downloadBytes('/api/v1/images/{image_hash}', { path: { image_hash: hash } });
  }

  listMembers(projectId: string): Promise<Schemas['Member'][]> {
    const path = { project_id: projectId };
    return listAllPages((query) =>
      this.http.requestJson('get', '/api/v1/projects/{project_id}/members', { path, query }),
    );
  }

  changeMemberRole(projectId: string, accountId: string, role: MemberRole): Promise<void> {
    return this.http.requestJson('patch', '/api/v1/projects/{project_id}/members/{account_id}', {
      path: { project_id: projectId, account_id: accountId },
      body: { role },
    });
  }

  removeMember(projectId: string, accountId: string): Promise<void> {
    return this.http.requestJson('delete', '/api/v1/projects/{project_id}/members/{account_id}', {
      path: { project_id: projectId, account_id: accountId },
    });
  }

  leaveProject(projectId: string): Promise<void> {
    const path = { project_id: projectId };
    return this.http.requestJson('post', '/api/v1/projects/{project_id}/leave', { path });
  }

  inviteMember(
    projectId: string,
    body: Schemas['InviteRequest'],
  ): Promise<Schemas['SentInvitation']> {
    const input = { path: { project_id: projectId }, body };
    return this.http.requestJson('post', '/api/v1/projects/{project_id}/invitations', input);
  }

  listSentInvitations(projectId: string): Promise<Schemas['SentInvitation'][]> {
    const path = { project_id: projectId };
    return listAllPages((query) =>
      this.http.requestJson('get', '/api/v1/projects/{project_id}/invitations', { path, query }),
    );
  }

  cancelInvitation(projectId: string, invitationId: string): Promise<void> {
    const route = '/api/v1/projects/{project_id}/invitations/{invitation_id}';
    const path = { project_id: projectId, invitation_id: invitationId };
    return this.http.requestJson('delete', route, { path });
  }

  listReceivedInvitations(): Promise<Schemas['ReceivedInvitation'][]> {
    return listAllPages((query) => this.http.requestJson('get', '/api/v1/invitations', { query }));
  }

  acceptInvitation(invitationId: string): Promise<Schemas['ProjectSummary']> {
    const path = { invitation_id: invitationId };
    return this.http.requestJson('post', '/api/v1/invitations/{invitation_id}/accept', { path });
  }

  declineInvitation(invitationId: string): Promise<void> {
    const path = { invitation_id: invitationId };
    return this.http.requestJson('post', '/api/v1/invitations/{invitation_id}/decline', { path });
  }
}
