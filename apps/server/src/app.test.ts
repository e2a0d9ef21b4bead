import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './testing/test-server';

test('the time is in an uncached Date header, and an unknown route is a 404', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  server.setTime(Date.UTC(2027, 2, 1, 9));
  const { headers } = await fetch(`${server.url}/api/v1/time`);
  expect(headers.get('date')).toMatch(/^Mon, 01 Mar 2027 09:00/);
  expect(headers.get('cache-control')).toBe('no-store');
  expect((await fetch(`${server.url}/api/v1/health`)).status).toBe(200);
  expect((await fetch(`${server.url}/api/v1/nothing`)).status).toBe(404);
});
