/** Serves the preview's static export. Any other path gets index.html, so that deep links open. */
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const { ROOT_DIRECTORY, developmentEnvironment } = require('./environment');

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.js': 'text/javascript' };

function resolveFilePath(requestUrl) {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(requestUrl, 'http://localhost').pathname);
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

function sendFile(request, response) {
  const filePath = resolveFilePath(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  fs.createReadStream(filePath).pipe(response);
}

http.createServer(sendFile).listen(developmentEnvironment.PREVIEW_PORT, '127.0.0.1');
