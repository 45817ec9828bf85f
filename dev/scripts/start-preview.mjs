/** Serves the preview with fast refresh. Further arguments go to `expo start`. */
import { copyVendorFiles, runExpo } from './preview-project.mjs';

const port = process.env.PREVIEW_PORT ?? process.env.PORT ?? '8081';

copyVendorFiles();
runExpo(['start', '--web', '--port', port, ...process.argv.slice(2)]);
