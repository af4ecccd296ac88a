import { rm } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';

import multer from 'multer';

import { fieldError, Refusal } from '../errors.js';
import { t } from '../language.js';

const MEGABYTE = 1024 * 1024;

// Room for the form's other fields and its boundaries.
const FORM_BYTES = MEGABYTE / 4;

const tooLarge = (maxBytes) =>
  new Refusal(
    413,
    'too_large',
    t('This file is over the limit of {{megabytes}} MB', {
      megabytes: Math.round(maxBytes / MEGABYTE),
    }),
  );

async function receive(req, res, maxBytes) {
  if (Number(req.get('Content-Length')) > maxBytes + FORM_BYTES) {
    throw tooLarge(maxBytes);
  }

  const read = multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxBytes,
      files: 1,
      fields: 30,
      fieldSize: FORM_BYTES,
      // A field named `a[999999999]` would be built into a list that long.
      fieldNestingDepth: 0,
    },
  }).single('file');

  try {
    await promisify(read)(req, res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge(maxBytes);

    // A failed system call is our disk; anything else is a broken form.
    throw error.syscall ? error : Object.assign(error, { status: 400 });
  }

  if (!req.file) throw fieldError('file', 'invalid', t('Choose a file'));
}

/** Streams the form's `file` to a temporary path, for as long as `use` runs. */
export async function withUpload(req, res, { maxBytes }, use) {
  await receive(req, res, maxBytes);

  const { path, originalname, size } = req.file;

  // React Native sends "My list.csv" as "My%20list.csv".
  const name = unescape(originalname).replace(/\p{Cc}/gu, '');

  try {
    return await use({ path, name, size });
  } finally {
    await rm(path, { force: true });
  }
}
