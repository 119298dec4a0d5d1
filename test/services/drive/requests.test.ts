import { openDriveServer, refusal, type DriveServer } from '@/test/support/sync/driveServer';

const FILE_FIELDS =
  'id,name,size,trashed,ownedByMe,modifiedTime,headRevisionId,appProperties,capabilities(canEdit)';

const file = {
  id: 'plan',
  name: 'Kitchen.spanwise.json',
  size: '812',
  trashed: true,
  ownedByMe: false,
  modifiedTime: '2027-05-03T08:00:00.000Z',
  headRevisionId: 'r7',
  appProperties: { packId: 'pack' },
  capabilities: { canEdit: true },
};

let drive: DriveServer;
beforeEach(async () => (drive = await openDriveServer()));
afterEach(() => drive.close());

test('the account comes from `about`, asked with the bearer token', async () => {
  drive.answer({ body: { user: { emailAddress: 'xena@example.com', displayName: 'Xena' } } });

  expect(await drive.client.whoAmI()).toEqual({ email: 'xena@example.com', name: 'Xena' });
  expect(drive.received).toMatchObject([
    {
      line: 'GET /drive/v3/about',
      query: { fields: 'user' },
      headers: { authorization: 'Bearer first-token' },
    },
  ]);
});

test('ids are reserved in one request', async () => {
  drive.answer({ body: { ids: ['a', 'b', 'c'] } });

  expect(await drive.client.reserveIds(3)).toEqual(['a', 'b', 'c']);
  expect(drive.received).toMatchObject([
    { line: 'GET /drive/v3/files/generateIds', query: { count: '3' } },
  ]);
});

test('a folder and a file in it are created under their reserved ids, named as typed', async () => {
  const name = 'Tile "<b>" & 基礎';
  drive.answer({ body: {} });

  await drive.client.create({ id: 'folder', name, type: 'folder' });
  await drive.client.create({
    id: 'plan',
    name,
    type: 'json',
    parentId: 'folder',
    properties: { packId: 'pack' },
  });

  expect(drive.received[1]).toMatchObject({
    line: 'POST /drive/v3/files',
    headers: { 'content-type': 'application/json' },
  });
  expect(drive.received.map(({ body }) => JSON.parse(body))).toEqual([
    { id: 'folder', name, mimeType: 'application/vnd.google-apps.folder' },
    {
      id: 'plan',
      name,
      mimeType: 'application/json',
      parents: ['folder'],
      appProperties: { packId: 'pack' },
    },
  ]);
});

test('creating a file that an earlier try made is no failure', async () => {
  drive.answer(refusal(409, 'fileIdInUse'));

  await expect(drive.client.create({ id: 'a', name: 'A', type: 'json' })).resolves.toBeUndefined();
});

test('a file is inspected by naming the fields wanted', async () => {
  drive.answer({ body: file });

  expect(await drive.client.inspect('plan')).toEqual({
    id: 'plan',
    name: 'Kitchen.spanwise.json',
    revision: 'r7',
    modifiedAt: Date.UTC(2027, 4, 3, 8),
    isEmpty: false,
    isTrashed: true,
    isMine: false,
    canEdit: true,
    properties: { packId: 'pack' },
  });
  expect(drive.received).toMatchObject([
    { line: 'GET /drive/v3/files/plan', query: { fields: FILE_FIELDS } },
  ]);
});

test('a download is given as text', async () => {
  drive.answer({ body: '{ "name": "基礎" }', headers: { 'content-type': 'application/json' } });

  expect(await drive.client.download('a/b?c')).toBe('{ "name": "基礎" }');
});

test('the id of a download stays one part of the path', async () => {
  drive.answer({ body: '{ "name": "基礎" }', headers: { 'content-type': 'application/json' } });
  await drive.client.download('a/b?c');

  expect(drive.received).toMatchObject([
    { line: 'GET /drive/v3/files/a%2Fb%3Fc', query: { alt: 'media' } },
  ]);
});

test('an upload sends the text exactly, also when it is retried', async () => {
  const sent = {
    line: 'PATCH /upload/drive/v3/files/plan',
    query: { uploadType: 'media', fields: 'headRevisionId' },
    headers: { 'content-type': 'application/json' },
    body: '{"name":"تسليم"}\n',
  };
  drive.answer({ status: 503 }, { body: { headRevisionId: 'r8' } });

  expect(await drive.client.upload('plan', sent.body)).toBe('r8');
  expect(drive.received).toMatchObject([sent, sent]);
});

describe('an upload over 5 MB', () => {
  const large = 'a'.repeat(6_000_000);

  test('is resumable', async () => {
    const location = `${drive.baseUrl}/upload/drive/v3/files/pack?upload_id=u1`;
    drive.answer({ headers: { location } }, { body: { headRevisionId: 'r9' } });

    expect(await drive.client.upload('pack', large)).toBe('r9');
    expect(drive.received).toMatchObject([
      { line: 'PATCH /upload/drive/v3/files/pack', query: { uploadType: 'resumable' } },
      { line: 'PUT /upload/drive/v3/files/pack', query: { upload_id: 'u1' } },
    ]);
    expect(drive.received[1].body.length).toBe(6_000_000);
  });

  test('does not take the token to another server', async () => {
    const other = await openDriveServer();
    other.answer({ body: { headRevisionId: 'r9' } });
    drive.answer({ headers: { location: `${other.baseUrl}/upload` } });

    const upload = drive.client.upload('pack', large).finally(other.close);

    await expect(upload).rejects.toMatchObject({ problem: 'failed' });
    expect(other.received).toEqual([]);
  });
});

function answerWithThreePages() {
  drive.answer(
    { body: { files: [file], nextPageToken: 'two' } },
    { body: { files: [], nextPageToken: 'three' } },
    { body: { files: [{ ...file, id: 'last' }] } },
  );
}

test('a listing follows its pages past an empty one', async () => {
  answerWithThreePages();

  expect(await drive.client.list('kind', "it's")).toMatchObject([{ id: 'plan' }, { id: 'last' }]);
  expect(drive.received.map(({ query }) => query.pageToken)).toEqual([undefined, 'two', 'three']);
});

test('a listing quotes what it looks for on later pages too', async () => {
  answerWithThreePages();
  await drive.client.list('kind', "it's");

  expect(drive.received[2]).toMatchObject({
    line: 'GET /drive/v3/files',
    query: {
      q: "appProperties has { key='kind' and value='it\\'s' } and trashed=false",
      fields: `nextPageToken,files(${FILE_FIELDS})`,
    },
  });
});

test('a file is put in the bin, not deleted', async () => {
  drive.answer({ body: {} });

  await drive.client.trash('plan');

  expect(drive.received).toMatchObject([
    { line: 'PATCH /drive/v3/files/plan', body: '{"trashed":true}' },
  ]);
});

test('an invitation makes a writer and carries its message whole', async () => {
  const emailMessage = 'Join & edit: spanwise://join#a.b.v1';
  drive.answer({ body: { id: 'p2' } });

  await drive.client.invite('folder', 'yuri@example.com', emailMessage);

  expect(drive.received[0]).toMatchObject({
    line: 'POST /drive/v3/files/folder/permissions',
    query: { sendNotificationEmail: 'true', emailMessage },
    body: '{"type":"user","role":"writer","emailAddress":"yuri@example.com"}',
  });
});

test('participants are listed with their addresses and roles', async () => {
  const permissions = [
    { id: 'p1', type: 'user', role: 'writer', emailAddress: 'yuri@example.com' },
    { id: 'anyoneWithLink', type: 'anyone', role: 'reader' },
  ];
  drive.answer({ body: { permissions } });

  expect(await drive.client.participants('plan')).toEqual([
    { permissionId: 'p1', email: 'yuri@example.com', name: 'yuri@example.com', role: 'editor' },
    { permissionId: 'anyoneWithLink', email: '', name: 'Anyone with the link', role: 'viewer' },
  ]);
  expect(drive.received[0]).toMatchObject({
    line: 'GET /drive/v3/files/plan/permissions',
    query: {
      pageSize: '100',
      fields: 'nextPageToken,permissions(id,type,role,emailAddress,displayName)',
    },
  });
});

test('a participant is removed by deleting their permission', async () => {
  drive.answer({ status: 204 });

  await drive.client.removeParticipant('folder', 'p2');

  expect(drive.received[0].line).toBe('DELETE /drive/v3/files/folder/permissions/p2');
});
