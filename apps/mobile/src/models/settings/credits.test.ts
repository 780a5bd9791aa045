import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SOFTWARE_CREDITS } from './credits';

const MODULES_DIRECTORY = path.join(__dirname, '../../../../../node_modules');

it.each(SOFTWARE_CREDITS)(
  'gives $name the licence that its package declares',
  ({ packageName, license }) => {
    const manifestText = readFileSync(
      path.join(MODULES_DIRECTORY, packageName, 'package.json'),
      'utf8',
    );

    expect(JSON.parse(manifestText).license.split(' AND ')).toEqual(
      expect.arrayContaining(license.split(', ')),
    );
  },
);
