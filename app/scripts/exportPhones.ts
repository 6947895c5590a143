import { runExpo } from './expo';

// Hermes' compiler is shipped for Linux only on x64.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist-phones', ...bytecode]);
