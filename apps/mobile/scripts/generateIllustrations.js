/** Collects assets/*.svg into the JSON module that the Illustration component reads. */

const fs = require('fs');
const path = require('path');

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const OUTPUT_PATH = path.resolve(__dirname, '../src/design-system/illustrations.json');

const entries = fs
  .readdirSync(ASSET_DIRECTORY)
  .filter(fileName => fileName.endsWith('.svg'))
  .map(fileName => [
    path.parse(fileName).name,
    fs.readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8'),
  ]);

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
