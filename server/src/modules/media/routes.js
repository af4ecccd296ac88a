import { extname } from 'node:path';

import { SIGNED_IN } from '@curbloop/domain/roles';
import { z } from 'zod';

import { download, notFound, PUBLIC, route, unavailable } from '#platform';

import { isLinkValid, presentPhoto } from './links.js';
import { storePhoto } from './photos.js';

export const routes = [
  route('POST /media', {
    summary: 'Upload a photo',
    roles: SIGNED_IN,
    upload: { maxBytes: 25 * 1024 * 1024 },
    limit: { name: 'photos', points: 2000, seconds: 3600 },
    status: 201,
    transaction: false,

    async handle(ctx, { file }) {
      return presentPhoto(ctx, await storePhoto(ctx, file.path));
    },
  }),

  route('GET /media/:folder/:name', {
    summary: 'Fetch a photo by its signed link',
    roles: PUBLIC,
    query: z.object({
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),

    async handle(ctx, { params, query }) {
      const path = `${params.folder}/${params.name}`;

      if (!isLinkValid(ctx, path, query)) throw notFound();

      const bytes = await ctx.files.read(path).catch((error) => {
        if (error.code === 'ENOENT') throw notFound();

        ctx.log.error({ error }, 'File storage failed');

        throw unavailable();
      });

      return download(params.name, bytes);
    },

    deliver(_ctx, photo, { res }) {
      res.type(extname(photo.filename)).set({
        'Cache-Control': 'private, max-age=3600',
        'Content-Disposition': 'inline',
      });
    },
  }),
];
