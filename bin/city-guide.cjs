#!/usr/bin/env node
module.require('./threads.cjs');
void import('../dist/server/cli.mjs');
