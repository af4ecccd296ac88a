import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from '@babel/parser';
import { traverseFast } from '@babel/types';
import * as ROLE_GROUPS from '@curbloop/domain/roles';
import { glob } from 'tinyglobby';

const AREAS = join(import.meta.dirname, '../../mobile/app');
const ROLES_BY_GROUP = new Map(Object.entries(ROLE_GROUPS));

async function screensIn(file) {
  const source = await readFile(file, 'utf8');
  const constants = new Map();

  traverseFast(parse(source, { sourceType: 'module' }), (node) => {
    if (node.type === 'VariableDeclarator') {
      constants.set(node.id.name, node.init);
    }
  });

  const entriesOf = ({ properties }) =>
    properties.flatMap(({ key, value, argument }) =>
      argument ? entriesOf(constants.get(argument.name)) : [[key.name, value]],
    );

  return constants.get('screens').elements.map((element) => {
    const { name, path, title, roles } = Object.fromEntries(entriesOf(element));

    return {
      name: name.value,
      path: `/${path.value}`,
      title: title.arguments[0].value,
      roles: roles ? [...ROLES_BY_GROUP.get(roles.name)] : ['visitor'],
    };
  });
}

/**
 * The screens that the app's areas register. Node can't import React Native,
 * so they are read from the source, and a list written another way throws.
 */
export async function registeredScreens() {
  const files = await glob('*/{index,public}.js', {
    cwd: AREAS,
    absolute: true,
  });

  return (await Promise.all(files.sort().map(screensIn))).flat();
}
