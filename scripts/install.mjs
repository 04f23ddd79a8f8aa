import { installDependencies } from './run.mjs';

installDependencies();
