import { expect } from '@playwright/test';
import { buildSemester, TEST_TIME_ZONE } from '../../test/records';

export async function callApi(
  apiUrl: string,
  method: string,
  path: string,
  body?: object,
  token?: string,
) {
  const isBytes = body instanceof Uint8Array;
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': isBytes ? 'application/octet-stream' : 'application/json',
    },
    body: isBytes ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
}

/** Arranges and inspects an account through the real API, as another device would. */
export class ServerAccount {
  readonly email = `ada.${crypto.randomUUID().slice(0, 6)}@school.edu`;
  semester = buildSemester(0);
  userId = '';
  private token = '';

  constructor(readonly apiUrl: string) {}

  /** The first class, Cell Biology. */
  get classId() {
    return this.semester.classes[0].id;
  }

  async create({ tier = 'free', classCount = 1 } = {}) {
    const { token, user } = await this.createSession();
    this.token = token;
    this.userId = user.id;
    await this.sendRequest('PATCH', '/me', { timeZone: TEST_TIME_ZONE });
    await this.setTier(tier);
    this.semester = buildSemester(classCount);
    await this.pushChanges(this.semester);
  }

  async getLatestCode() {
    return (await this.sendRequest('GET', `/dev/latest-code?email=${this.email}`)).code;
  }

  createSession() {
    return callApi(this.apiUrl, 'POST', '/dev/sessions', { email: this.email });
  }

  sendRequest(method: string, path: string, body?: object) {
    return callApi(this.apiUrl, method, path, body, this.token);
  }

  setTier(tier: string, expiresAt: string | null = null) {
    return this.sendRequest('PUT', '/dev/tier', { email: this.email, tier, expiresAt });
  }

  async pushChanges(changes: object) {
    expect(await this.sendRequest('POST', '/sync', { changes })).toEqual({ rejected: [] });
  }

  /** Returns the undeleted records of `tableName`. */
  async listRecords(tableName: string, since = 0) {
    const { changes, cursor, hasMore } = await this.sendRequest('GET', `/sync?since=${since}`);
    const records = (changes[tableName] ?? []).filter((record) => !record.deletedAt);
    return hasMore ? [...records, ...(await this.listRecords(tableName, cursor))] : records;
  }

  async waitUntilReady(path: string) {
    await expect
      .poll(async () => (await this.sendRequest('GET', path)).status, { timeout: 60_000 })
      .toBe('ready');
  }

  /** Uploads a material, waits until it is ready, and returns its id. */
  async uploadMaterial(
    kind: string,
    fileName: string,
    content: string | Uint8Array,
    classId = this.classId,
  ) {
    const id = crypto.randomUUID();
    const bytes = Buffer.from(content);
    await this.sendRequest('POST', '/materials', {
      id,
      classId,
      kind,
      fileName,
      mimeType: 'application/octet-stream',
      sizeBytes: bytes.length,
    });
    await this.sendRequest('PUT', `/materials/${id}/file`, bytes);
    await this.waitUntilReady(`/materials/${id}`);
    return id;
  }
}
