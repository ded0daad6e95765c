import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import {
  type NextFunction,
  type Request,
  type Response,
  Router,
  static as serveStatic,
} from 'express';

/** Matches `/<key>`. A key has no `.` or `..` segment, so it stays inside the media directory. */
const OBJECT_PATH_PATTERN = /^(?:\/[\w-]+)+(?:\.\w+)?$/;

function rejectExpiredUrl(request: Request, response: Response, next: NextFunction): void {
  if (Number(request.query.expiresAtMs) > Date.now()) {
    next();
  } else {
    response.status(403).send('expiresAtMs is missing or in the past');
  }
}

/** Writes through a temporary file, so an interrupted upload creates no object. */
async function writeFileAtomically(filePath: string, content: Readable): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Serves the URLs of `FakeObjectStorage` from files under `mediaDirectory`. */
export function createObjectRouter(mediaDirectory: string): Router {
  return Router()
    .use(rejectExpiredUrl)
    .put(OBJECT_PATH_PATTERN, async (request, response) => {
      if (Number(request.get('content-length')) !== Number(request.query.byteCount)) {
        response.status(403).send('content-length differs from byteCount');
        return;
      }
      await writeFileAtomically(path.join(mediaDirectory, request.path), request);
      response.sendStatus(200);
    })
    .delete(OBJECT_PATH_PATTERN, async (request, response) => {
      await rm(path.join(mediaDirectory, request.path), { force: true });
      response.sendStatus(204);
    })
    .use(serveStatic(mediaDirectory, { redirect: false }));
}
