import { install } from './tasks.mjs';

install();
