import './server/main';
import { DEFAULT_APP_URL } from './server/devServer';
import { spawnExpo } from './web/expo';

const { port } = new URL(DEFAULT_APP_URL);
const expo = spawnExpo(['start', '--localhost', '--port', port], 'inherit');
console.log(`App:     ${DEFAULT_APP_URL}`);

expo.once('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => expo.kill());
