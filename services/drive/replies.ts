import { z } from 'zod';

import type { DriveAccount, DriveFile, Participant } from '@/types/drive.types';

export const FILE_FIELDS =
  'id,name,size,trashed,ownedByMe,modifiedTime,headRevisionId,appProperties,capabilities(canEdit)';

export const PERMISSION_FIELDS = 'id,type,role,emailAddress,displayName';

const ROLES: Record<string, Participant['role'] | undefined> = { owner: 'owner', writer: 'editor' };

export const aboutReply = z
  .object({ user: z.object({ emailAddress: z.string(), displayName: z.string().optional() }) })
  .transform(({ user }): DriveAccount => ({
    email: user.emailAddress,
    name: user.displayName || user.emailAddress,
  }));

export const idsReply = z.object({ ids: z.array(z.string()) });

export const uploadReply = z.object({ headRevisionId: z.string() });

export const fileReply = z
  .object({
    id: z.string(),
    name: z.string(),
    size: z.string().optional(),
    trashed: z.boolean(),
    ownedByMe: z.boolean().default(false),
    modifiedTime: z.string(),
    headRevisionId: z.string().optional(),
    appProperties: z.record(z.string(), z.string()).default({}),
    capabilities: z.object({ canEdit: z.boolean() }),
  })
  .transform((file): DriveFile => ({
    id: file.id,
    name: file.name,
    revision: file.headRevisionId ?? null,
    modifiedAt: Date.parse(file.modifiedTime),
    isEmpty: Number(file.size ?? 0) === 0,
    isTrashed: file.trashed,
    isMine: file.ownedByMe,
    canEdit: file.capabilities.canEdit,
    properties: file.appProperties,
  }));

const permission = z
  .object({
    id: z.string(),
    type: z.string(),
    role: z.string(),
    emailAddress: z.string().default(''),
    displayName: z.string().optional(),
  })
  .transform(({ id, type, role, emailAddress, displayName }): Participant => ({
    permissionId: id,
    email: emailAddress,
    name: type === 'anyone' ? 'Anyone with the link' : displayName || emailAddress,
    role: ROLES[role] ?? 'viewer',
  }));

export interface Page<T> {
  items: T[];
  nextPageToken?: string;
}

const page = z.object({ nextPageToken: z.string().optional() });

export const filesPage = page
  .extend({ files: z.array(fileReply) })
  .transform(({ files, nextPageToken }) => ({ items: files, nextPageToken }));

export const permissionsPage = page
  .extend({ permissions: z.array(permission) })
  .transform(({ permissions, nextPageToken }) => ({ items: permissions, nextPageToken }));
