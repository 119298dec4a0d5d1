import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { DriveError } from '@/services/drive/driveError';
import {
  createDriveHttp,
  readBody,
  type DriveHttpSettings,
} from '@/services/drive/driveHttp.service';
import * as replies from '@/services/drive/replies';
import type { AccessTokens, DriveClient } from '@/types/drive.types';

const FILES = '/drive/v3/files';
const MIME_TYPES = { folder: 'application/vnd.google-apps.folder', json: 'application/json' };

/** Google's limit for a simple upload is 5 MB, and a character takes up to three bytes. */
const LONGEST_SIMPLE_UPLOAD = 5_000_000 / 3;

const fileUrl = (fileId: string) => `${FILES}/${encodeURIComponent(fileId)}`;
const permissionsUrl = (fileId: string) => `${fileUrl(fileId)}/permissions`;
const quoted = (text: string) => `'${text.replace(/['\\]/g, '\\$&')}'`;

export function createDriveClient(tokens: AccessTokens, settings: DriveHttpSettings): DriveClient {
  const send = createDriveHttp(tokens, settings);

  async function fetchReply<T>(reply: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const answer = readBody((await send(request)).data, reply);
    if (answer === null) throw new DriveError('failed');
    return answer;
  }

  async function allPages<T>(reply: z.ZodType<replies.Page<T>>, url: string, params: object) {
    const items: T[] = [];
    let pageToken: string | undefined;
    do {
      const page = await fetchReply(reply, {
        url,
        params: { ...params, pageSize: 100, pageToken },
      });
      items.push(...page.items);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return items;
  }

  async function uploadTarget(fileId: string, length: number): Promise<AxiosRequestConfig> {
    const start = (uploadType: string) => ({
      method: 'PATCH',
      url: `/upload${fileUrl(fileId)}`,
      params: { uploadType, fields: 'headRevisionId' },
    });
    if (length <= LONGEST_SIMPLE_UPLOAD) return start('media');

    const headers = { 'X-Upload-Content-Type': MIME_TYPES.json };
    const url = String((await send({ ...start('resumable'), headers, data: {} })).headers.location);
    // The upload carries the access token, so it must go to no other host.
    if (!url.startsWith(`${settings.baseUrl}/`)) throw new DriveError('failed');
    return { method: 'PUT', url };
  }

  return {
    whoAmI: () =>
      fetchReply(replies.aboutReply, { url: '/drive/v3/about', params: { fields: 'user' } }),

    async reserveIds(count) {
      return (
        await fetchReply(replies.idsReply, { url: `${FILES}/generateIds`, params: { count } })
      ).ids;
    },

    async create({ id, name, type, parentId, properties }) {
      await send({
        method: 'POST',
        url: FILES,
        params: { fields: 'id' },
        data: {
          id,
          name,
          mimeType: MIME_TYPES[type],
          parents: parentId && [parentId],
          appProperties: properties,
        },
        // 409 means that an earlier try got through.
        validateStatus: (status) => status === 200 || status === 409,
      });
    },

    inspect: (fileId) =>
      fetchReply(replies.fileReply, {
        url: fileUrl(fileId),
        params: { fields: replies.FILE_FIELDS },
      }),

    async download(fileId) {
      const timeout = settings.transferTimeoutMs;
      return (await send({ url: fileUrl(fileId), params: { alt: 'media' }, timeout })).data;
    },

    async upload(fileId, text) {
      const { headRevisionId } = await fetchReply(replies.uploadReply, {
        ...(await uploadTarget(fileId, text.length)),
        headers: { 'Content-Type': MIME_TYPES.json },
        data: text,
        // Otherwise axios parses the whole text to see whether it is JSON.
        transformRequest: [],
        timeout: settings.transferTimeoutMs,
      });
      return headRevisionId;
    },

    list: (key, value) =>
      allPages(replies.filesPage, FILES, {
        q: `appProperties has { key=${quoted(key)} and value=${quoted(value)} } and trashed=false`,
        fields: `nextPageToken,files(${replies.FILE_FIELDS})`,
      }),

    async trash(fileId) {
      await send({ method: 'PATCH', url: fileUrl(fileId), data: { trashed: true } });
    },

    async invite(fileId, emailAddress, emailMessage) {
      await send({
        method: 'POST',
        url: permissionsUrl(fileId),
        params: { sendNotificationEmail: true, emailMessage },
        data: { type: 'user', role: 'writer', emailAddress },
      });
    },

    participants: (fileId) =>
      allPages(replies.permissionsPage, permissionsUrl(fileId), {
        fields: `nextPageToken,permissions(${replies.PERMISSION_FIELDS})`,
      }),

    async removeParticipant(fileId, permissionId) {
      const url = `${permissionsUrl(fileId)}/${encodeURIComponent(permissionId)}`;
      await send({ method: 'DELETE', url });
    },
  };
}
