import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../fixtures');

const areas = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.js'))
  .map((file) => jest.requireActual(path.join(FOLDER, file)));

const merged = (name) => Object.assign({}, ...areas.map((area) => area[name]));

export const routes = merged('routes');
export const screenParams = merged('screenParams');
