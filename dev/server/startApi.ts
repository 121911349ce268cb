import { runDevServer } from './runDevServer';

await runDevServer();
