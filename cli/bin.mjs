#!/usr/bin/env node
// The package ships its TypeScript as it is, so an install needs no build step.
import {createRequire} from 'node:module';
import {register} from 'tsx/cjs/api';

register();
createRequire(import.meta.url)('./main.ts').main(process.argv.slice(2));
