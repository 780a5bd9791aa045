import { buildAssetFiles, writeAssetFiles } from '../src/asset-files';
import { ASSET_DIRECTORY, DATA_DIRECTORY } from '../src/directories';

const files = buildAssetFiles(DATA_DIRECTORY);
writeAssetFiles(files, ASSET_DIRECTORY);
console.log(`Wrote ${files.size} files to ${ASSET_DIRECTORY}`);
