import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.resolve('dev/preview');
const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.ttf': 'font/ttf' };

/** Bundles the preview into BUILD_DIRECTORY. */
export const buildPreview = () =>
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', BUILD_DIRECTORY],
    {
      cwd: PREVIEW_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

/** Serves the latest build on a free loopback port and resolves to `{ url, close }`. */
export const servePreview = async () => {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const filePath = path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response
      .writeHead(content || pathname === '/favicon.ico' ? 200 : 404, {
        'Content-Type': contentType,
      })
      .end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
};
